import type { ReactElement } from 'react';

import type { AppTextInputProps } from '../../components/ui/AppTextInput';
import { TextField } from '../../components/ui/TextField';
import type { ReportProfile } from '../../domain/records';
import { useAutosavedText } from '../../hooks/useAutosavedText';
import { setProfileText, type ProfileTextField } from '../../services/report/reportProfile';

interface ProfileFieldProps extends AppTextInputProps {
  profile: ReportProfile | null;
  field: ProfileTextField;
}

export function ProfileField({ profile, field, ...inputProps }: ProfileFieldProps): ReactElement {
  const text = useAutosavedText(profile?.[field] ?? '', (context, value) =>
    setProfileText(context, field, value),
  );
  return <TextField returnKeyType="done" {...inputProps} {...text} />;
}
