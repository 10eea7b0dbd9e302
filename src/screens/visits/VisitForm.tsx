import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '../../components/ui/Button';
import { DiscardChangesGuard } from '../../components/ui/DiscardChangesGuard';
import { Footer } from '../../components/ui/Footer';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { TextField } from '../../components/ui/TextField';
import { getValidationMessage } from '../../domain/validateText';
import { VISIT_FIELD_PARSERS, type VisitDetails } from '../../domain/visitDetails';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import type { ServiceContext } from '../../services/ServiceContext';

type FieldName = keyof VisitDetails;
type FormValues = Record<FieldName, string>;

const FIELD_NAMES: readonly FieldName[] = ['name', 'site', 'clientName', 'summary'];

interface VisitFormProps<Result> {
  /** Null for a new visit. */
  visit: VisitDetails | null;
  saveVisit: (context: ServiceContext, values: FormValues) => Promise<Result>;
  onSaved: (result: Result) => void;
}

export function VisitForm<Result>({ visit, saveVisit, onSaved }: VisitFormProps<Result>): ReactElement {
  const [initialValues] = useState<FormValues>({
    name: visit?.name ?? '',
    site: visit?.site ?? '',
    clientName: visit?.clientName ?? '',
    summary: visit?.summary ?? '',
  });
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const siteInput = useRef<TextInput>(null);
  const clientInput = useRef<TextInput>(null);
  // Not `saving.isPending`, which renders a tick later: the guard must be off before `onSaved` leaves.
  const [isSaving, setIsSaving] = useState(false);
  const saving = useServiceMutation(saveVisit, { onSuccess: onSaved });

  const getError = (name: FieldName): string | null =>
    getValidationMessage(VISIT_FIELD_PARSERS[name], values[name]);

  function getFieldProps(name: FieldName): {
    value: string;
    error: string | null;
    onChangeText: (text: string) => void;
  } {
    return {
      value: values[name],
      error: isSubmitted || values[name].trim() !== '' ? getError(name) : null,
      onChangeText: (text) => setValues((current) => ({ ...current, [name]: text })),
    };
  }

  function submitForm(): void {
    setIsSubmitted(true);
    if (FIELD_NAMES.some((name) => getError(name) !== null)) return;
    setIsSaving(true);
    saving.mutate(values, { onError: () => setIsSaving(false) });
  }

  return (
    <Screen
      footer={
        <Footer>
          <Button label={visit ? 'Save changes' : 'Start visit'} isLoading={isSaving} onPress={submitForm} />
        </Footer>
      }
    >
      <ScreenHeader title={visit ? 'Edit visit' : 'New visit'} leading="close" />
      <ScrollBody>
        <TextField
          label="Visit name"
          placeholder="For example, Plot 14 handover"
          autoFocus={visit === null}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => siteInput.current?.focus()}
          {...getFieldProps('name')}
        />
        <TextField
          ref={siteInput}
          label="Site"
          placeholder="Address or project (optional)"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => clientInput.current?.focus()}
          {...getFieldProps('site')}
        />
        <TextField
          ref={clientInput}
          label="Client"
          placeholder="Who the report is for (optional)"
          autoCapitalize="words"
          returnKeyType="done"
          {...getFieldProps('clientName')}
        />
        <TextField
          label="Summary"
          hint="Printed on the report’s first page. You can write it after the walk."
          multiline
          {...getFieldProps('summary')}
        />
      </ScrollBody>
      <DiscardChangesGuard
        hasChanges={!isSaving && FIELD_NAMES.some((name) => values[name] !== initialValues[name])}
      />
    </Screen>
  );
}
