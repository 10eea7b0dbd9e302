import { markupColors } from '../../../src/constants/theme';
import type { Shape } from '../../../src/domain/records';
import { PHOTO } from './photoIndexes';
import type { VisitSeed } from './seedVisits';

const STROKE = { color: markupColors.red, strokeWidth: 0.009 };
const LEAK_MARKUP: Shape[] = [
  { ...STROKE, type: 'circle', points: [0.37, 0.36, 0.63, 0.68] },
  { ...STROKE, type: 'arrow', points: [0.82, 0.7, 0.65, 0.58] },
  { ...STROKE, type: 'label', points: [0.8, 0.77], text: 'Leak at joint' },
];

export const ACTIVE_VISIT: VisitSeed = {
  id: 'plot-14',
  name: 'Plot 14 handover',
  site: 'Alder Row',
  clientName: 'Alder Row Homes',
  summary: 'The house is close to handover. The leak, the loose socket and the gutter need attention first.',
  daysAgo: 0,
  findings: [
    {
      text: 'Door edge split at the lock',
      area: 'Hallway',
      status: 'Signed off',
      owner: 'Carpenter',
      category: 'Doors & locks',
      photoIndexes: [PHOTO.door],
    },
    {
      text: 'Skirting scuffed beside the meter cupboard',
      area: 'Hallway',
      status: 'Open',
      owner: 'Decorator',
      category: 'Decoration',
    },
    {
      text: 'Double socket hanging off the wall, conductors exposed',
      area: 'Living room',
      status: 'Open',
      owner: 'Electrician',
      category: 'Electrical',
      isCritical: true,
      dueInDays: -1,
      photoIndexes: [PHOTO.socket],
    },
    {
      text: 'Diagonal crack from the window corner, about 3 mm wide',
      area: 'Living room',
      status: 'In progress',
      owner: 'Plasterer',
      category: 'Plastering',
      dueInDays: 7,
      photoIndexes: [PHOTO.wall],
    },
    {
      text: 'Floor tile cracked in front of the sink unit',
      area: 'Kitchen',
      status: 'Open',
      owner: 'Tiler',
      category: 'Floors & tiling',
      photoIndexes: [PHOTO.tile],
    },
    {
      text: 'Cooker hood filter fitted and tested',
      area: 'Kitchen',
      status: 'Signed off',
      owner: 'Kitchen fitter',
      category: 'Fittings & appliances',
    },
    {
      text: 'Waste pipe leaking under the basin',
      area: 'Bathroom',
      status: 'Open',
      owner: 'Plumber',
      category: 'Plumbing',
      isCritical: true,
      dueInDays: 3,
      photoIndexes: [PHOTO.pipe, PHOTO.ceiling],
      shapes: LEAK_MARKUP,
      transcript:
        'The trap is weeping at the joint and the tiles behind it are wet. Needs remaking before the floor goes down.',
    },
    {
      text: 'Ceiling paint stained above the shower',
      area: 'Bathroom',
      status: 'Open',
      owner: 'Decorator',
      category: 'Decoration',
      photoIndexes: [PHOTO.ceiling],
    },
    {
      text: 'Gutter parted at the joint, brickwork below is soaked',
      area: 'Exterior',
      status: 'Open',
      owner: 'Roofer',
      category: 'Gutters & drains',
      isCritical: true,
      photoIndexes: [PHOTO.gutter],
    },
    {
      text: 'Paint peeling on the window frame',
      status: 'Open',
      owner: 'Decorator',
      category: 'Decoration',
      photoIndexes: [PHOTO.window],
    },
    {
      area: 'Bedroom 2',
      transcript: 'Bedroom two, there is a draught somewhere along the outside wall. Ask the site manager.',
    },
    { text: 'Check what was agreed for the side gate', owner: 'Landscaper', category: 'Fences & grounds' },
  ],
};
