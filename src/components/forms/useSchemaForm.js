import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** A form checked by the same schema as its route. */
export const useSchemaForm = (schema, defaultValues) =>
  useForm({ resolver: zodResolver(schema), defaultValues });
