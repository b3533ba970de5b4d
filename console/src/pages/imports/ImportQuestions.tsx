import {
  Autocomplete,
  Button,
  FormControl,
  FormControlLabel,
  FormLabel,
  Radio,
  RadioGroup,
  TextField,
} from '@mui/material';
import type { ImportReport } from '@shelf-audit/core';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { Panel } from '../../parts/Panel';
import { OWN_TIME_ZONE, TIME_ZONES } from '../../parts/TimeZoneInput';

type Question = ImportReport['questions'][number];
export type Answers = Partial<Record<Question, string>>;

const CHOICES = {
  tiersFrom: {
    label: 'Which shelf does the file call 1?',
    options: { top: 'The top shelf', bottom: 'The bottom shelf' },
  },
  dateOrder: {
    label: 'Its dates can be read two ways. What does 01/02/2027 mean?',
    options: { 'day-first': '1 February: day first', 'month-first': 'January 2: month first' },
  },
};

function AnswerInput({
  question,
  value,
  onChange,
}: {
  question: Question;
  value: string;
  onChange: (value: string) => void;
}) {
  if (question === 'planogramName')
    return (
      <TextField
        label="Planogram name"
        helperText="The file names none. A name in use updates that planogram."
        value={value}
        onChange={({ target }) => onChange(target.value)}
      />
    );
  if (question === 'timeZone')
    return (
      <Autocomplete
        disableClearable
        options={TIME_ZONES}
        value={value}
        onChange={(_, zone) => onChange(zone)}
        renderInput={(input) => (
          <TextField
            {...input}
            label="Time zone"
            helperText="For new stores whose row names none. It decides when a visit is missed."
          />
        )}
      />
    );
  const { label, options } = CHOICES[question];
  return (
    <FormControl>
      <FormLabel id={question}>{label}</FormLabel>
      <RadioGroup
        row
        aria-labelledby={question}
        value={value}
        onChange={(_, choice) => onChange(choice)}
      >
        {Object.entries(options).map(([option, words]) => (
          <FormControlLabel key={option} value={option} label={words} control={<Radio />} />
        ))}
      </RadioGroup>
    </FormControl>
  );
}

interface ImportQuestionsProps {
  questions: Question[];
  fileName: string;
  given: Answers;
  onChange: () => void;
  onAnswer: (answers: Answers) => void;
}

export function ImportQuestions({
  questions,
  fileName,
  given,
  onChange,
  onAnswer,
}: ImportQuestionsProps) {
  const [answers, setAnswers] = useState<Answers>({
    planogramName: fileName.replace(/\.\w+$/, ''),
    timeZone: OWN_TIME_ZONE,
    ...given,
  });
  return (
    <Panel title="About this file">
      {questions.map((question) => (
        <AnswerInput
          key={question}
          question={question}
          value={answers[question] ?? ''}
          onChange={(value) => {
            setAnswers({ ...answers, [question]: value });
            onChange();
          }}
        />
      ))}
      <Button
        variant="outlined"
        sx={{ alignSelf: 'flex-start' }}
        disabled={questions.some((question) => !answers[question]?.trim())}
        onClick={() => onAnswer(pick(answers, questions))}
      >
        Show preview
      </Button>
    </Panel>
  );
}
