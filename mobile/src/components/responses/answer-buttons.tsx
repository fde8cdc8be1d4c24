import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Answer } from '@/api/schema';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';

import type { AnswerSubject } from './response-tiles';

const OPTIONS = [
  { value: 'yes', icon: 'checkmark', selectedTone: 'primary' },
  { value: 'no', icon: 'close', selectedTone: 'selected' },
] as const;

interface AnswerButtonsProps {
  subject: AnswerSubject;
  playerName: string;
  answer: Answer | undefined;
  isIconOnly?: boolean;
  onAnswer: (answer: Answer) => void;
}

export function AnswerButtons({
  subject,
  playerName,
  answer,
  isIconOnly = false,
  onAnswer,
}: AnswerButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={playerName} gap={isIconOnly ? 'sm' : 'md'}>
      {OPTIONS.map(({ value, icon, selectedTone }) => {
        const label = t(`responses.answers.${subject}.${value}`);
        const optionProps = {
          role: 'radio',
          'aria-checked': value === answer,
          'aria-label': `${playerName}: ${label}`,
          label,
          icon,
          tone: value === answer ? selectedTone : 'secondary',
          onPress: () => {
            if (value !== answer) onAnswer(value);
          },
        } as const;
        return isIconOnly ? (
          <IconButton key={value} {...optionProps} />
        ) : (
          <Button key={value} {...optionProps} fillsRow />
        );
      })}
    </Row>
  );
}
