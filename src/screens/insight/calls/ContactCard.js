import { OUTCOMES } from '@nameplate/common/insight';
import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Phone from 'lucide-react-native/icons/phone';
import { api } from '../../../api/client';
import { useSave } from '../../../api/useSave';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { callPhone } from '../../../utils/handOver';
import { useToggle } from '../../../utils/useToggle';
import { CustomerHeading } from '../CustomerHeading';
import { OutcomeSheet } from './OutcomeSheet';

/** Whom to ring, with the ways to take them off the list or put them back. */
export function ContactCard({ customer }) {
  const { goBack } = useNavigation();
  const outcome = useToggle();
  const { id, phone, storeId, doNotContact } = customer;
  const path = `/ai/customers/${id}/calls`;
  const snooze = useSave(
    () => api.post(path, { storeId, outcome: 'snoozed' }),
    {
      done: `Snoozed for ${OUTCOMES.snoozed.restDays} days`,
      onSuccess: () => goBack(),
    },
  );
  const allow = useSave(() => api.delete(`/ai/customers/${id}/do-not-contact`));
  const buttons = doNotContact
    ? [{ icon: Phone, label: 'Allow calls again', ...allow.button }]
    : [
        phone && {
          icon: Phone,
          label: 'Call',
          onPress: () => callPhone(phone),
        },
        { icon: ClipboardCheck, label: 'Outcome', onPress: outcome.open },
        { icon: AlarmClock, label: 'Snooze', ...snooze.button },
      ];

  return (
    <Card>
      <CustomerHeading customer={customer} note={phone || 'No phone number'} />
      <Row wrap gap="xs">
        {buttons.filter(Boolean).map(button => (
          <Button key={button.label} fill kind="soft" {...button} />
        ))}
      </Row>
      <OutcomeSheet
        toggle={outcome}
        path={path}
        storeId={storeId}
        onSaved={goBack}
      />
    </Card>
  );
}
