import { useNavigation, usePreventRemove } from '@react-navigation/native';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSave } from '../../api/useSave';
import { Dialog } from '../Dialog';
import { Page } from '../Page';
import { Screen } from '../Screen';

/**
 * A screen that sends a `form` through `save`, and asks before it drops what was
 * typed. Afterwards it shows `done` and calls `onSaved`, which goes back by default.
 */
export function FormScreen({
  title,
  form,
  save,
  saveLabel = 'Save',
  done,
  onSaved,
  children,
}) {
  const navigation = useNavigation();
  const { mutate, data, isPending, isSuccess } = useSave(save, { form, done });
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(form.formState.isDirty && !isSuccess, event =>
    setLeaving(event.data.action),
  );

  // In an effect, so that the guard above has been lifted by then.
  const finish = useEffectEvent(() =>
    onSaved ? onSaved(data) : navigation.goBack(),
  );
  useEffect(() => {
    if (isSuccess) finish();
  }, [isSuccess]);

  return (
    <Screen
      title={title}
      secondary={{ label: 'Cancel', onPress: navigation.goBack }}
      primary={{
        label: saveLabel,
        isBusy: isPending,
        onPress: form.handleSubmit(values => mutate(values)),
      }}
    >
      <Page>{children}</Page>
      <Dialog
        toggle={{ isOpen: Boolean(leaving), close: () => setLeaving(null) }}
        icon={PencilOff}
        tone="waiting"
        title="Discard your changes?"
        message="What you typed has not been saved."
        secondary={{ label: 'Keep editing' }}
        primary={{
          label: 'Discard',
          onPress: () => navigation.dispatch(leaving),
        }}
      />
    </Screen>
  );
}
