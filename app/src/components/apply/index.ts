export { ApplyScreen } from './ApplyScreen';
export { DiscardDraft } from './components/DiscardDraft';
export { DraftRow } from './components/DraftRow';
export { useDraft, useSubmittedDraftCleanup } from './hooks/useDraft';
