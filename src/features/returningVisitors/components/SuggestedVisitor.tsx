import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Stack from '../../../shared/components/Stack';
import { joinParts } from '../../../shared/i18n/formatting';
import { formatPhoneLabel } from '../../../shared/utils/textDirection';
import VisitorPhoto from '../../visits/components/VisitorPhoto';
import { getShownVisit, type Suggestion } from '../services/buildSuggestions';

interface SuggestedVisitorProps {
  suggestion: Suggestion;
  photoSize: number;
  style?: StyleProp<ViewStyle>;
  /** A third line, under the phone and company. */
  children: ReactNode;
}

export default function SuggestedVisitor({
  suggestion,
  photoSize,
  style,
  children,
}: SuggestedVisitorProps) {
  const { name, phone, company } = getShownVisit(suggestion);
  return (
    <Stack accessible isRow gap="md" style={style}>
      <VisitorPhoto visit={{ ...suggestion, name }} size={photoSize} />
      <Stack isFlexible>
        <AppText variant="rowTitle" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {joinParts(formatPhoneLabel(phone), company)}
        </AppText>
        {children}
      </Stack>
    </Stack>
  );
}
