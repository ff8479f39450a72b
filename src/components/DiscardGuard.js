import { useNavigation, usePreventRemove } from '@react-navigation/native';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useState } from 'react';
import { Dialog } from './Dialog';

/** While `isOn`, asks before the screen is left, unless for the screen that its work `goesTo`. */
export function DiscardGuard({ isOn, goesTo }) {
  const { dispatch } = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(isOn, ({ data: { action } }) =>
    goesTo && action.payload?.name === goesTo
      ? dispatch(action)
      : setLeaving(action),
  );
  return (
    <Dialog
      toggle={{ isOpen: Boolean(leaving), close: () => setLeaving(null) }}
      icon={PencilOff}
      tone="waiting"
      title="Discard your changes?"
      message="What you typed has not been saved."
      secondary={{ label: 'Keep editing' }}
      primary={{ label: 'Discard', onPress: () => dispatch(leaving) }}
    />
  );
}
