import { DIRECTORIES } from '../../constants/directories';
import { LIMITS } from '../../constants/limits';
import { getRecords, putRecords, updateRecords } from '../../db/queries/records';
import { REPORT_PROFILE_ID, type ReportProfile } from '../../domain/records';
import type { Stroke } from '../../domain/report/signaturePath';
import { createUserWrite } from '../../domain/updatedAt';
import { parseOptionalText } from '../../domain/validateText';
import type { ServiceContext } from '../ServiceContext';
import { renderSignature } from './renderSignature';

export type ProfileTextField = 'companyName' | 'inspectorName' | 'contactLine';
export type ProfileImageField = 'logo' | 'signature';

/** Three times the printed width, which is sharp on paper and adds little to each report. */
const LOGO_LONG_EDGE = 540;
const EMPTY_FIELDS = {
  companyName: null,
  inspectorName: null,
  contactLine: null,
  logo: null,
  signature: null,
};

function updateProfile(
  context: ServiceContext,
  changes: Partial<Pick<ReportProfile, ProfileTextField | ProfileImageField>>,
): Promise<void> {
  const now = context.clock.getTime();
  return context.database.write(async (connection) => {
    const [profile] = await getRecords(connection, 'reportProfile', [REPORT_PROFILE_ID]);
    if (profile) {
      await updateRecords(
        connection,
        'reportProfile',
        [profile.id],
        { ...changes, deletedAt: null },
        createUserWrite(now),
      );
    } else {
      await putRecords(connection, 'reportProfile', [
        { id: REPORT_PROFILE_ID, updatedAt: now, deletedAt: null, ...EMPTY_FIELDS, ...changes },
      ]);
    }
  });
}

function createImagePath(context: ServiceContext): string {
  return `${DIRECTORIES.branding}/${context.createId()}.png`;
}

export async function setProfileText(
  context: ServiceContext,
  field: ProfileTextField,
  text: string,
): Promise<void> {
  await updateProfile(context, { [field]: parseOptionalText(text, 'This', LIMITS.shortTextLength) });
}

/** Opens the photo library. Cancelling keeps the current logo. */
export async function chooseLogo(context: ServiceContext): Promise<void> {
  const [image] = await context.photoLibrary.pickPhotos({
    maxCount: 1,
    keepsTransparency: true,
    maxLongEdge: LOGO_LONG_EDGE,
  });
  if (!image) return;
  const filePath = createImagePath(context);
  await context.fileStore.moveFromUri(image.uri, filePath);
  await updateProfile(context, { logo: { filePath, width: image.width, height: image.height } });
}

export async function saveSignature(context: ServiceContext, strokes: readonly Stroke[]): Promise<void> {
  const { bytes, ...size } = renderSignature(context.graphics.skia, strokes);
  const filePath = createImagePath(context);
  await context.fileStore.writeFile(filePath, bytes);
  await updateProfile(context, { signature: { filePath, ...size } });
}

/** The media clean-up deletes the file once no record names it. */
export function removeProfileImage(context: ServiceContext, field: ProfileImageField): Promise<void> {
  return updateProfile(context, { [field]: null });
}
