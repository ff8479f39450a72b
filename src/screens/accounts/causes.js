import { useNavigation } from '@react-navigation/native';

const SCREENS = {
  document: 'Document',
  voucher: 'Voucher',
  job: 'Job',
  claim: 'Subsidy',
};

/** Gives the `onPress` that opens the record behind an entry, unless that is another store's. */
export function useCauseLink() {
  const { push } = useNavigation();
  return cause =>
    cause ? () => push(SCREENS[cause.type], { id: cause.id }) : undefined;
}
