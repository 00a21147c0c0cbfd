import { useController, useForm } from 'react-hook-form';

import { DisplayNameField } from '../../components/forms/DisplayNameField';
import { StudyFields } from '../../components/forms/StudyFields';
import { useCurrentUser, useStudies } from '../../context';
import { getErrorText } from '../../lib/errorText';
import { updateProfile } from '../../operations/session';
import { useOperation } from '../../queries/useOperation';
import { Button, goBack, InlineMessage, Screen, ScreenFooter, ScrollArea, TopBar } from '../../ui';

export function EditProfileScreen() {
  const user = useCurrentUser();
  const profileUpdate = useOperation(updateProfile);
  const { control, handleSubmit } = useForm({
    defaultValues: { displayName: user?.displayName ?? '', studies: useStudies() },
  });
  const studiesField = useController({ control, name: 'studies' }).field;

  function saveProfile({ displayName, studies }) {
    profileUpdate.mutate({ displayName, ...studies }, { onSuccess: () => goBack() });
  }

  return (
    <Screen>
      <TopBar title={user ? 'Edit profile' : 'Faculty and level'} />
      <ScrollArea gap="lg">
        {user && <DisplayNameField control={control} />}
        <StudyFields value={studiesField.value} onChange={studiesField.onChange} />
      </ScrollArea>
      <ScreenFooter>
        <InlineMessage text={getErrorText(profileUpdate.error)} />
        <Button
          label="Save"
          size="large"
          isBusy={profileUpdate.isPending}
          onPress={handleSubmit(saveProfile)}
        />
      </ScreenFooter>
    </Screen>
  );
}
