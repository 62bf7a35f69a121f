import {z} from 'zod';

export const statsTotalsSchema = z.object({
  stagesVisited: z.array(z.string()),
  distanceM: z.number().nonnegative(),
  mainStageMinutes: z.int().nonnegative(),
});
export type StatsTotals = z.infer<typeof statsTotalsSchema>;

export const statsSchema = statsTotalsSchema.extend({
  uid: z.string(),
  festivalId: z.string(),
  updatedAt: z.number(),
});
export type Stats = z.infer<typeof statsSchema>;

export const badgeKindSchema = z.enum([
  'explorer',
  'marathon',
  'mainstage_devotee',
]);
export type BadgeKind = z.infer<typeof badgeKindSchema>;

export const badgeSchema = z.object({
  uid: z.string(),
  festivalId: z.string(),
  kind: badgeKindSchema,
  awardedAt: z.number(),
});
export type Badge = z.infer<typeof badgeSchema>;
