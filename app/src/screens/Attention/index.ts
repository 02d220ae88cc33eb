export { AttentionList } from './AttentionList';
export { PatientAttentionCard } from './PatientAttentionCard';
export { REASON_APPEARANCES } from './reasonAppearances';
export { useReasonTexts } from './useReasonTexts';
