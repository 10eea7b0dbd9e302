import { listItemColors } from '../../../src/constants/theme';
import { putRecords } from '../../../src/db/queries/records';
import { getTemplateItemId } from '../../../src/domain/lists/planTemplate';
import { LIST_KINDS, type ListItem } from '../../../src/domain/records';
import { grantPro } from '../../billing.fake';
import { PHOTO } from '../demo/photoIndexes';
import { seedOnboarding, seedVisits } from '../demo/seedVisits';
import type { ScenarioContext } from '../seedScenario';

const LONG_NAMES = {
  area: 'Second floor north-east corridor and service riser cupboard',
  status: 'Awaiting the structural engineer’s written recommendations',
  owner: 'Mechanical, electrical and public health subcontractor team',
  category: 'Passive fire protection, compartmentation and fire stopping',
};
const LONG_NOTE =
  'The sealant around the service penetration has shrunk away from the sleeve on three sides, and daylight is visible from the riser. '.repeat(
    12,
  );
const ARABIC_NOTE = 'تسرب مياه تحت المغسلة في الحمام الرئيسي، ويلزم استبدال الوصلة (40 مم) قبل التسليم.';
const HEBREW_NOTE = 'סדק אלכסוני בקיר ליד החלון, ברוחב 3 מ״מ.';

const LONG_LIST_ITEMS = LIST_KINDS.map((kind): ListItem => {
  const name = LONG_NAMES[kind];
  return {
    id: getTemplateItemId({ kind, name }),
    kind,
    name,
    keywords: [],
    color: listItemColors.teal,
    order: 100,
    isDone: false,
    updatedAt: 0,
    deletedAt: null,
  };
});

/** Names near their limits, right-to-left text and long notes, on the Pro plan. */
export async function seedScenario(context: ScenarioContext): Promise<void> {
  await seedOnboarding(context);
  await grantPro(context);
  await context.database.write((connection) => putRecords(connection, 'listItem', LONG_LIST_ITEMS));
  await seedVisits(context, [
    {
      id: 'long',
      name: 'Practical completion inspection of blocks A to F and the shared basement garage',
      site: 'The Former Municipal Waterworks and Pumping Station, Upper Reservoir Approach',
      clientName: 'Metropolitan and Provincial Housing Association Developments Limited',
      summary: LONG_NOTE,
      daysAgo: 0,
      findings: [
        {
          ...LONG_NAMES,
          text: LONG_NOTE,
          transcript: LONG_NOTE,
          isCritical: true,
          dueInDays: -1,
          photoIndexes: [PHOTO.exit, PHOTO.wall],
        },
        { area: 'Bathroom', text: ARABIC_NOTE, photoIndexes: [PHOTO.pipe] },
        { area: LONG_NAMES.area, text: HEBREW_NOTE },
        { owner: LONG_NAMES.owner, text: `Serial-${'0123456789'.repeat(12)} 🔥 <b>&amp;</b> 漏水` },
      ],
    },
    {
      id: 'arabic',
      name: 'معاينة تسليم الفيلا رقم ١٤',
      site: 'حي النخيل',
      daysAgo: 2,
      findings: [{ text: ARABIC_NOTE }],
    },
  ]);
}
