import type { PropsWithChildren } from 'react';
import { AppText, Card } from '../../components';

interface QuestionCardProps extends PropsWithChildren {
  question: string;
  hint: string;
  isAnswered: boolean;
}

export function QuestionCard({ question, hint, isAnswered, children }: QuestionCardProps) {
  return (
    <Card title={question} tone={isAnswered ? 'neutral' : 'warning'}>
      <AppText variant="small" color="secondary">
        {hint}
      </AppText>
      {children}
    </Card>
  );
}
