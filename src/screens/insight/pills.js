import { CALL_REASONS, STANDINGS } from '@nameplate/common/insight';
import { Pill } from '../../components/Pill';

const TONES = {
  best: 'good',
  quiet: 'quiet',
  slipping_away: 'waiting',
  repairs: 'waiting',
  service: 'bad',
  upgrade: 'good',
  warranty: 'good',
};

export const StandingPill = ({ standing }) =>
  standing && <Pill label={STANDINGS[standing]} tone={TONES[standing]} />;

export const ReasonPill = ({ kind }) => (
  <Pill label={CALL_REASONS[kind]} tone={TONES[kind]} />
);
