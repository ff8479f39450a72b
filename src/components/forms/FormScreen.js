import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useSave } from '../../api/useSave';
import { DiscardGuard } from '../DiscardGuard';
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
  const { button, data, isSuccess } = useSave(save, { form, done });

  // In an effect, so that the guard has been lifted by then.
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
      primary={{ label: saveLabel, ...button }}
    >
      <Page>{children}</Page>
      <DiscardGuard isOn={form.formState.isDirty && !isSuccess} />
    </Screen>
  );
}
