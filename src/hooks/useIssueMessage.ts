import { useTranslation } from 'react-i18next';

import { decodeIssue } from '../../domain/validationIssue';
import { useFormatters } from '../context/LanguageContext';

/** Translates a field error whose `message` came from `encodeIssue`. */
export function useIssueMessage(error: { message?: string } | undefined): string | undefined {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (!error?.message) {
    return undefined;
  }
  const issue = decodeIssue(error.message);
  return t(`validation.${issue.code}`, {
    min: 'min' in issue ? formatNumber(issue.min) : '',
    max: 'max' in issue ? formatNumber(issue.max) : '',
  });
}
