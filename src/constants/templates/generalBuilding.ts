import { FABRIC } from './buildingFabric';
import { SERVICES, TRADES } from './buildingServices';
import { defineItems, type ListTemplate } from './defineItems';
import { ROOMS } from './rooms';
import { IN_PROGRESS, MONITOR, OPEN, SIGNED_OFF } from './statuses';

const NO_ACCESS = `no entry, no response, no answer, not accessible, inaccessible, access denied, access refused,
  denied access, refused access, entry denied, entry refused, denied entry, refused entry, gain entry, gain access,
  unable to, could not access, could not inspect, not inspected, unverified, not verified, nobody home,
  no one home, refused to answer, refused to allow, locked out, refuse entry, verify detectors, reinspection`;

const PERMITS = `without permit, without a permit, no permit, obtain permit, obtain a permit, building permit,
  permit expired, unpermitted, unauthorised, unauthorized, illegal, planning permission, building control,
  building regulations, approved plans, approved drawings, contrary to, stop work, posted, no plans, without plans, without approval, inspection report, licence, license,
  certificate, registration, register, zoning, change of use, conversion, logbook`;

const SIGNS = `sign, notice, placard, address, house number, door number, ownership, owner's name,
  identification, mailbox`;

export const GENERAL_BUILDING: ListTemplate = {
  id: 'general-building',
  name: 'General Building',
  description: 'Roof, walls, services and grounds',
  items: [
    ...defineItems('area', {
      Roof: ROOMS.roof,
      Loft: ROOMS.loft,
      Exterior: ROOMS.exterior,
      Grounds: ROOMS.grounds,
      Garage: ROOMS.parking,
      Entrance: ROOMS.entrance,
      Hallway: ROOMS.hallway,
      Stairs: ROOMS.stairs,
      Kitchen: ROOMS.kitchen,
      'Living room': [ROOMS.livingRoom, 'dining room', ROOMS.diningRoom],
      Bedroom: 'nursery, guest room, box room',
      Bathroom: [ROOMS.bathroom, ROOMS.cloakroom, 'en suite, toilet, shower'],
      'Utility room': ROOMS.utilityRoom,
      Office: ROOMS.office,
      Basement: ROOMS.basement,
      'Plant room': ROOMS.plantRoom,
    }),
    OPEN,
    IN_PROGRESS,
    MONITOR,
    SIGNED_OFF,
    ...defineItems('owner', {
      'Main contractor': [
        TRADES.contractor,
        FABRIC.structure,
        FABRIC.cladding,
        FABRIC.damp,
        FABRIC.insulation,
      ],
      Roofer: [TRADES.roofer, FABRIC.roof, FABRIC.gutters],
      Bricklayer: [TRADES.bricklayer, FABRIC.masonry],
      Carpenter: [
        TRADES.carpenter,
        FABRIC.doors,
        FABRIC.stairs,
        FABRIC.decks,
        FABRIC.joinery,
        FABRIC.cabinets,
      ],
      Glazier: [TRADES.glazier, FABRIC.windows],
      Plasterer: [TRADES.plasterer, FABRIC.plaster],
      Decorator: [TRADES.decorator, FABRIC.paint, FABRIC.sealant],
      'Floor layer': [TRADES.floorLayer, 'tiler', FABRIC.flooring, FABRIC.tiling],
      Plumber: [TRADES.plumber, SERVICES.plumbing, SERVICES.drainage],
      Electrician: [TRADES.electrician, SERVICES.electrical],
      'Heating engineer': [TRADES.heatingEngineer, SERVICES.heating, SERVICES.ventilation],
      Landscaper: [TRADES.landscaper, FABRIC.fences, FABRIC.paving, FABRIC.planting],
      'Building manager': [
        'property manager, facilities, caretaker, janitor, landlord, managing agent',
        SERVICES.fire,
        SERVICES.escape,
        SERVICES.lifts,
        FABRIC.waste,
        FABRIC.pests,
        NO_ACCESS,
        PERMITS,
        SIGNS,
      ],
    }),
    ...defineItems('category', {
      Roofing: FABRIC.roof,
      'Gutters & drains': [FABRIC.gutters, SERVICES.drainage],
      'Masonry & cladding': [FABRIC.masonry, FABRIC.cladding],
      Structure: FABRIC.structure,
      'Windows & glazing': FABRIC.windows,
      'Doors & locks': FABRIC.doors,
      'Stairs, decks & railings': [FABRIC.stairs, FABRIC.decks],
      'Interior finishes': [FABRIC.plaster, FABRIC.paint, FABRIC.sealant, FABRIC.joinery],
      'Floors & tiling': ['flooring, tiling', FABRIC.flooring, FABRIC.tiling],
      'Fittings & appliances': [FABRIC.cabinets, SERVICES.appliances],
      'Damp & insulation': [FABRIC.damp, FABRIC.insulation],
      Plumbing: SERVICES.plumbing,
      Electrical: SERVICES.electrical,
      'Heating & ventilation': [SERVICES.heating, SERVICES.ventilation],
      'Fire safety': [SERVICES.fire, SERVICES.escape],
      'Lifts & elevators': SERVICES.lifts,
      'Fences & grounds': [FABRIC.fences, FABRIC.paving, FABRIC.planting],
      'Waste & pests': [FABRIC.waste, FABRIC.pests],
      'Permits & signs': [PERMITS, SIGNS, 'signage'],
      'No access': NO_ACCESS,
    }),
  ],
};
