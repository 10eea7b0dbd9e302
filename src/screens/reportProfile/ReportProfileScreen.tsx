import ImagePlus from 'lucide-react-native/icons/image-plus';
import Signature from 'lucide-react-native/icons/signature';
import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/ui/AppText';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useReportProfile } from '../../hooks/useReports';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { chooseLogo } from '../../services/report/reportProfile';
import { ProfileImageCard } from './ProfileImageCard';
import { ProfileField } from './ProfileField';
import { SignatureSheet } from './SignatureSheet';

export function ReportProfileScreen(): ReactElement {
  const profileQuery = useReportProfile();
  const [isSigning, setIsSigning] = useState(false);
  const logoChoice = useServiceMutation(chooseLogo, { errorMessage: 'Couldn’t add the logo. Try again.' });

  return (
    <Screen>
      <ScreenHeader title="Report details" />
      <QueryBoundary query={profileQuery} errorMessage="Couldn’t load your report details.">
        {(profile) => (
          <ScrollBody>
            <AppText color="textSecondary">
              These appear on your PDF and Word reports. Anything you leave empty is left out.
            </AppText>
            <ProfileField profile={profile} field="companyName" label="Company" autoCapitalize="words" />
            <ProfileField
              profile={profile}
              field="inspectorName"
              label="Inspector"
              autoCapitalize="words"
              autoComplete="name"
            />
            <ProfileField
              profile={profile}
              field="contactLine"
              label="Contact line"
              placeholder="Phone, email or website"
              autoCapitalize="none"
              autoCorrect={false}
            />
            <ProfileImageCard
              field="logo"
              title="Logo"
              image={profile?.logo ?? null}
              icon={ImagePlus}
              isLoading={logoChoice.isPending}
              onChoose={() => logoChoice.mutate()}
            />
            <ProfileImageCard
              field="signature"
              title="Signature"
              image={profile?.signature ?? null}
              icon={Signature}
              onChoose={() => setIsSigning(true)}
            />
          </ScrollBody>
        )}
      </QueryBoundary>
      {isSigning && <SignatureSheet onClose={() => setIsSigning(false)} />}
    </Screen>
  );
}
