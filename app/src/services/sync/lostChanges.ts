// What a device must send again to a server that was restored from a backup.
import type { StoredPurchase } from '@scanner/core/api';
import {
  mergeNotes,
  purchaseFieldsSchema,
  type ProductNotes,
  type Profile,
  type Purchase,
  type Scan,
} from '@scanner/core/model';
import type { Change } from './changes';
import { sameContent, strictestOf } from './profileMerge';
import { isSameData } from './state';

/** The records that the server had confirmed to this device. */
export interface DeviceRecords {
  profiles: Profile[];
  notes: ProductNotes[];
  scans: Scan[];
  purchases: Purchase[];
  /** The highest revision that the device had read. */
  revision: number;
}

/** The restored server's records, by id or product key; null for one that it has deleted. */
export interface ServerRecords {
  profiles: Profile[];
  notes: Map<string, ProductNotes | null>;
  scans: Map<string, Scan | null>;
  purchases: Map<string, StoredPurchase | null>;
}

const EDITED_FIELDS = purchaseFieldsSchema().keyof().options;

/** Either side may have an allergy that the other never saw, so both count. */
function lostProfile(mine: Profile, theirs: Profile | undefined): Change[] {
  if (!theirs) return [{ type: 'saveProfile', profile: mine }];
  const fields = mine.updatedAt > theirs.updatedAt ? strictestOf(mine, theirs) : strictestOf(theirs, mine);
  return sameContent(fields, theirs) ? [] : [{ type: 'saveProfile', profile: { ...theirs, ...fields }, base: theirs }];
}

function lostLabel({ productKey, label }: ProductNotes, theirs: ProductNotes = { productKey }): Change[] {
  const notes = { productKey, label };
  return mergeNotes(notes, theirs).label === theirs.label ? [] : [{ type: 'saveNotes', notes }];
}

function lostEdit(mine: Purchase, theirs: Purchase): Change[] {
  const edited = EDITED_FIELDS.filter((field) => !isSameData(mine[field], theirs[field]));
  const edit = Object.fromEntries(edited.map((field) => [field, mine[field]]));
  return edited.length > 0 ? [{ type: 'editPurchase', id: mine.id, edit }] : [];
}

/** A purchase may name a deleted scan, but not one that the server has never heard of. */
const deletedScanOf = ({ scanId, productKey, createdAt, memberIds }: Purchase): Change[] => [
  { type: 'addScan', scan: { id: scanId, productKey, scannedAt: createdAt, memberIds } },
  { type: 'removeScan', id: scanId },
];

/** In an order that the server accepts: members, then scans, then the purchases that name them. */
export function lostChanges(device: DeviceRecords, server: ServerRecords): Change[] {
  const scanIds = new Set([...device.scans.map(({ id }) => id), ...server.scans.keys()]);
  const memberIds = new Set([...device.profiles, ...server.profiles].map(({ id }) => id));
  const stillMembers = (ids: string[]) => ids.filter((id) => memberIds.has(id));

  /** The server would refuse a member who came and went after the backup. */
  function forMembers<Item extends Scan | Purchase>(item: Item): Item {
    const members = stillMembers(item.memberIds);
    return members.length > 0 ? { ...item, memberIds: members } : item;
  }

  function lostPurchase(mine: Purchase): Change[] {
    const theirs = server.purchases.get(mine.id);
    if (theirs === null) return [];
    // A revision beyond the device's was written after the restore.
    if (theirs) return theirs.revision > device.revision ? [] : lostEdit(mine, forMembers(theirs));
    const purchase = { ...mine, knownConflictIds: stillMembers(mine.knownConflictIds) };
    return [...(scanIds.has(mine.scanId) ? [] : deletedScanOf(mine)), { type: 'addPurchase', purchase }];
  }

  const serverProfiles = new Map(server.profiles.map((profile) => [profile.id, profile]));
  const lostScans = device.scans.filter(({ id }) => !server.scans.has(id));
  return [
    ...device.profiles.flatMap((profile) => lostProfile(profile, serverProfiles.get(profile.id))),
    ...device.notes.flatMap((notes) => lostLabel(notes, server.notes.get(notes.productKey) ?? undefined)),
    ...lostScans.map((scan): Change => ({ type: 'addScan', scan: forMembers(scan) })),
    ...device.purchases.map(forMembers).flatMap(lostPurchase),
  ];
}
