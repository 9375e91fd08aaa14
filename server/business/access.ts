import { can, covers, OWNER_ACCESS, type Access, type Permission } from '@/domain/access';
import { refuse } from '@/domain/refusal';

export const OWNER_ROLE_ID = 'owner';

export const accessOf = (row: { role_id: string; permissions: string; branch_ids: string }): Access =>
  row.role_id === OWNER_ROLE_ID
    ? OWNER_ACCESS
    : { owner: false, permissions: JSON.parse(row.permissions), branchIds: JSON.parse(row.branch_ids) };

interface Actor {
  access: Access;
}

export function requireOwner({ access }: Actor): void {
  if (!access.owner) refuse('forbidden');
}

export function requirePermission({ access }: Actor, permission: Permission): void {
  if (!can(access, permission)) refuse('forbidden');
}

export function requireCover({ access }: Actor, other: Access): void {
  if (!covers(access, other)) refuse('forbidden');
}
