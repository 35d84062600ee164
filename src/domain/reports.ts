import { z } from 'zod/v3';

import type { Schemas } from '../types/api';
import { createTextSchema } from './textSchema';

export type Report = Schemas['ReportResponse'];
export type ReportReason = Schemas['ReportReason'];
export type ReportSubjectType = Schemas['ReportSummary']['subjectType'];
/** Identifies a member by her listing or by a thread with her. */
export type SafetySubject = { listingId: string } | { threadId: string };

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  prohibited: 'Prohibited or unsafe item',
  counterfeit: 'Fake or misleading',
  scam: 'Scam or off-app payment',
  harassment: 'Harassment or threats',
  inappropriate: 'Offensive content',
  other: 'Something else',
};

export const REPORT_REASONS: Record<ReportSubjectType, [ReportReason, ...ReportReason[]]> = {
  listing: ['prohibited', 'counterfeit', 'scam', 'inappropriate', 'other'],
  conversation: ['harassment', 'scam', 'inappropriate', 'other'],
};

export function createReportSchema(subjectType: ReportSubjectType, maxLength: number) {
  return z
    .object({
      reason: z.enum(REPORT_REASONS[subjectType], { message: 'Choose a reason.' }),
      details: createTextSchema({ minLength: 0, maxLength, isMultiline: true }),
    })
    .refine(({ reason, details }) => reason !== 'other' || details !== '', {
      path: ['details'],
      message: 'Tell us what’s wrong.',
    });
}

export type ReportValues = z.infer<ReturnType<typeof createReportSchema>>;
