import {
  CHANNEL_LABELS,
  DOCUMENT_TYPES,
} from '@nameplate/common/documentTypes';
import { memo } from 'react';
import { Card } from '../../../components/Card';
import { ChoiceChips } from '../../../components/Chips';
import { DateBox } from '../../../components/forms/DateBox';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { TextBox } from '../../../components/forms/TextBox';
import { useDraftField } from '../../../store/editor';
import { optionsFrom } from '../../../utils/options';
import { dueDateLabelOf, hasChannel } from '../standing';

export const DetailsCard = memo(function Details({ type }) {
  const channel = useDraftField('channel');
  const dueDate = useDraftField('dueDate');
  const { onChange, ...note } = useDraftField('note');
  return (
    <Card>
      {hasChannel({ type }) && (
        <FieldFrame label="Channel">
          <ChoiceChips
            wrap
            options={optionsFrom(CHANNEL_LABELS)}
            {...channel}
          />
        </FieldFrame>
      )}
      {DOCUMENT_TYPES[type].staysOpen && (
        <DateBox
          label={dueDateLabelOf({ type })}
          placeholder="No date"
          {...dueDate}
        />
      )}
      <TextBox
        label="Note"
        multiline
        maxLength={1000}
        onChangeText={onChange}
        {...note}
      />
    </Card>
  );
});
