/** Why a field was refused, with the values that its translated message names. */
type ValidationIssue =
  | { code: 'required' }
  | { code: 'tooShort'; min: number }
  | { code: 'tooLong'; max: number }
  | { code: 'outOfRange'; min: number; max: number }
  | { code: 'notNumber' }
  | { code: 'notInteger' }
  | { code: 'invalidEmail' }
  | { code: 'invalidDate' }
  | { code: 'futureDate' }
  | { code: 'exceedsWeight' }
  | { code: 'packCodeTaken' }
  | { code: 'invalidInviteCode' }
  | { code: 'missingRequiredAttributes' }
  | { code: 'noSamples' }
  | { code: 'tooManySamples'; max: number }
  | { code: 'tooManyParticipants'; max: number };

/** Valibot and react-hook-form carry only a message string, so an issue travels as JSON. */
export function encodeIssue(issue: ValidationIssue): string {
  return JSON.stringify(issue);
}

export function decodeIssue(message: string): ValidationIssue {
  return JSON.parse(message) as ValidationIssue;
}
