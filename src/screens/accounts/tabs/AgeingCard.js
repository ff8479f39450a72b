import { AGE_BANDS } from '@nameplate/common/accounts';
import { isPositive, negate } from '@nameplate/common/money';
import { AmountRow } from '../../../components/AmountRow';
import { Fact, Facts } from '../../../components/Facts';
import { FigureCard } from '../../../components/FigureCard';
import { Divider } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { chartColors, tones } from '../../../theme';
import { useFormat } from '../../../utils/useFormat';

const BAND_COLORS = [...chartColors.slice(1, 4), tones.bad.text];

export function AgeingCard({ ageing, owedLabel, creditLabel }) {
  const { owed, bands, credit, balance } = ageing;
  const format = useFormat();
  return (
    <FigureCard label={owedLabel} amount={owed}>
      <Facts>
        {AGE_BANDS.map(({ label }, band) => (
          <Fact key={label} label={label} value={format.money(bands[band])}>
            <ProgressBar
              fraction={bands[band] / owed}
              color={BAND_COLORS[band]}
            />
          </Fact>
        ))}
      </Facts>
      {isPositive(credit) && (
        <>
          <Divider />
          <AmountRow label={creditLabel} value={format.money(negate(credit))} />
          <AmountRow label="Net" value={format.money(balance)} />
        </>
      )}
    </FigureCard>
  );
}
