type OptionalText = string | false | null | undefined;

export function joinSentences(...sentences: OptionalText[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** `Personal loan · 15 May` */
export function joinDetails(...details: OptionalText[]): string {
  return details.filter(Boolean).join(' · ');
}
