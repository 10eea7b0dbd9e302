import { LIMITS } from '../../constants/limits';
import type { Connection } from '../../db/Database';
import { putRecords, updateRecords } from '../../db/queries/records';
import { getReportTemplates } from '../../db/queries/reportTemplates';
import { AppError } from '../../domain/errors';
import { foldText } from '../../domain/foldText';
import type { ReportTemplate } from '../../domain/records';
import { sortSections } from '../../domain/report/sections';
import { validateRequest } from '../../domain/report/validateReport';
import { createUserWrite } from '../../domain/updatedAt';
import { parseRequiredText } from '../../domain/validateText';
import { assertFeatureAllowed, getPlan } from '../billing/enforcePlan';
import type { ServiceContext } from '../ServiceContext';

export type TemplateContent = Pick<ReportTemplate, 'sections' | 'format'>;

/** Returns the trimmed name, which no template other than `id` may have. */
async function parseTemplateName(connection: Connection, id: string, text: string): Promise<string> {
  const name = parseRequiredText(text, 'The name', LIMITS.shortTextLength);
  const templates = await getReportTemplates(connection);
  if (templates.some((template) => template.id !== id && foldText(template.name) === foldText(name))) {
    throw new AppError('duplicateName', `Another report template is named "${name}"`, {
      userMessage: 'You already have a template with that name.',
    });
  }
  return name;
}

export function createReportTemplate(
  context: ServiceContext,
  name: string,
  { sections, format }: TemplateContent,
): Promise<void> {
  return context.database.write(async (connection) => {
    assertFeatureAllowed(await getPlan(context, connection), 'reportTemplates');
    validateRequest({ sections, format });
    const id = context.createId();
    await putRecords(connection, 'reportTemplate', [
      {
        id,
        name: await parseTemplateName(connection, id, name),
        sections: sortSections(sections),
        format,
        updatedAt: context.clock.getTime(),
        deletedAt: null,
      },
    ]);
  });
}

export function renameReportTemplate(context: ServiceContext, id: string, name: string): Promise<void> {
  return context.database.write(async (connection) => {
    assertFeatureAllowed(await getPlan(context, connection), 'reportTemplates');
    const changes = { name: await parseTemplateName(connection, id, name) };
    await updateRecords(
      connection,
      'reportTemplate',
      [id],
      changes,
      createUserWrite(context.clock.getTime()),
    );
  });
}

export function deleteReportTemplate(context: ServiceContext, id: string): Promise<void> {
  const now = context.clock.getTime();
  return context.database.write((connection) =>
    updateRecords(connection, 'reportTemplate', [id], { deletedAt: now }, createUserWrite(now)),
  );
}
