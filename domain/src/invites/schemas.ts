import * as z from 'zod';
import { calendarDateSchema, instantSchema, oneTimeCodeSchema } from '../validation';

/** 32 symbols, without the look-alikes 0, O, 1 and I. */
export const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export const INVITE_CODE_LENGTH = 6;

export const INVITE_TTL_DAYS = 14;

export const inviteRedemptionSchema = z.object({
  code: oneTimeCodeSchema,
  confirmTransfer: z.boolean().optional(),
  birthDate: calendarDateSchema.nullish(),
});

export const invitePreviewSchema = z.object({
  nutritionistName: z.string(),
  practiceName: z.string(),
  /** The start times of the caller's visits that a transfer would cancel. */
  cancelledVisits: z.array(z.object({ startsAt: instantSchema })),
});

export type InviteRedemption = z.output<typeof inviteRedemptionSchema>;

export type InvitePreview = z.output<typeof invitePreviewSchema>;
