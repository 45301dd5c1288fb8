import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import type { ApiSchema } from '@/api/types';
import { ChapterField } from '@/components/account/ChapterField';
import { InterestsField } from '@/components/account/InterestsField';
import { SocialLinksField } from '@/components/account/SocialLinksField';
import { AppButton } from '@/components/buttons/AppButton';
import { FormLoader } from '@/components/forms/FormLoader';
import { FormScreen } from '@/components/forms/FormScreen';
import { ImageField } from '@/components/inputs/ImageField';
import { TextField } from '@/components/inputs/TextField';
import { AppText } from '@/components/ui/AppText';
import { useSignOut } from '@/hooks/useSignOut';
import type { StackNavigation } from '@/navigators/types';
import {
  convertToProfileInput,
  profileFormSchema,
  type ProfileFormValues,
} from '@/schemas/profile';
import { ACCOUNT_DELETION } from '@/services/accountDeletion';
import { useProfile, useSaveProfile } from '@/services/profile';

function ProfileForm({ profile }: { profile: ApiSchema<'Profile'> }) {
  const navigation = useNavigation<StackNavigation>();
  const saveProfile = useSaveProfile();
  const { confirmSignOut } = useSignOut();
  const { displayName, photoUrl, chapter, position, interests, socialLinks } = profile;
  const form = useForm<ProfileFormValues>({
    resolver: zodResolver(profileFormSchema),
    defaultValues: {
      displayName,
      photoUrl,
      chapter,
      position,
      interests,
      socialLinks,
      interestDraft: '',
    },
  });
  const isSetup = !profile.isProfileComplete;

  return (
    <FormScreen
      form={form}
      title={isSetup ? 'Set up your profile' : 'Edit profile'}
      isTopLevel={isSetup}
      submitLabel="Save profile"
      onSubmit={(values) => saveProfile.mutateAsync(convertToProfileInput(values))}
      // Both return to the Event List; after setup the navigator does so by itself.
      onSubmitted={() => isSetup || navigation.popToTop()}
      deletion={ACCOUNT_DELETION}
    >
      {isSetup && (
        <AppText color="onSurfaceVariant">
          This is how brothers at your events will see you. You can change it at any time.
        </AppText>
      )}
      <ImageField
        control={form.control}
        name="photoUrl"
        label="Photo"
        isOptional
        purpose="profile_photo"
        shape="portrait"
      />
      <TextField
        control={form.control}
        name="displayName"
        label="Display name"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('chapter')}
      />
      <ChapterField form={form} />
      <TextField
        control={form.control}
        name="position"
        label="Position"
        isOptional
        placeholder="Treasurer"
        autoCapitalize="words"
      />
      <InterestsField form={form} />
      <SocialLinksField form={form} />
      {isSetup && <AppButton variant="text" label="Sign out" onPress={confirmSignOut} />}
    </FormScreen>
  );
}

export function ProfileFormScreen() {
  return (
    <FormLoader title="Edit profile" query={useProfile()}>
      {(profile) => <ProfileForm profile={profile} />}
    </FormLoader>
  );
}
