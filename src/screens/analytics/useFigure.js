import { formatFigure } from '@nameplate/common/analytics';
import { useSession } from '../../store/session';

/** Gives the function that writes a figure of a measure, in the company's currency. */
export function useFigure() {
  const { currency } = useSession(session => session.company);
  return (measure, figure) => formatFigure(measure, figure, currency);
}
