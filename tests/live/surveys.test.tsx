import { screen } from '@testing-library/react-native';
import { SURVEY } from '@/dev/fixtures/live';
import { createProblem, NETWORK_FAILURE } from '@/dev/standIns/inMemoryApi';
import { fillField, pressControl, renderScreen } from '../support/renderApp';
import { advanceSeconds, createSequence, renderSession, SESSION_ID } from './support';

const renderSurvey = (fixtures = {}) =>
  renderScreen('Survey', { params: { surveyId: SURVEY.id }, fixtures });

async function sendAnswers() {
  await pressControl('4 stars, Very good', 'radio');
  await pressControl('Austin', 'radio');
  await fillField('Anything else?', 'More coffee');
  await pressControl('Send answers');
}

it('sends each type of answer, and thanks the member', async () => {
  const { api } = await renderSurvey();

  await sendAnswers();

  expect(await screen.findByText('Thank you')).toBeOnTheScreen();
  expect(api.getRequests('submitSurveyResponse')[0].body.answers).toEqual([
    { questionId: 'overall', value: 4 },
    { questionId: 'next-city', value: 0 },
    { questionId: 'notes', value: 'More coffee' },
  ]);
});

it('asks for a required answer', async () => {
  await renderSurvey();

  await pressControl('Send answers');

  expect(await screen.findByText('Choose a rating.')).toBeOnTheScreen();
});

it('keeps the answers after a failed submit', async () => {
  await renderSurvey({ submitSurveyResponse: NETWORK_FAILURE });

  await sendAnswers();
  await screen.findByText(/can't reach Conclave/);

  expect(screen.getByLabelText('Anything else?')).toHaveDisplayValue('More coffee');
  expect(screen.getByRole('radio', { name: 'Austin' })).toBeChecked();
});

it('treats a retry of a stored response as sent', async () => {
  await renderSurvey({ submitSurveyResponse: createProblem(409, 'survey_already_answered') });

  await sendAnswers();

  expect(await screen.findByText('Thank you')).toBeOnTheScreen();
});

it('sends the same choice after staff reorder its options', async () => {
  const [rating, choice] = SURVEY.questions;
  const edited = {
    ...SURVEY,
    version: 2,
    questions: [{ ...choice, options: ['Boston', 'Austin'] }, rating],
  };
  const { api } = await renderSurvey({
    listSurveys: createSequence({ items: [SURVEY] }, { items: [edited] }),
    submitSurveyResponse: createSequence(createProblem(409, 'survey_changed'), undefined),
  });

  await sendAnswers();
  await screen.findByText(/Staff just edited this survey/);
  await advanceSeconds(1);
  await pressControl('Send answers');

  expect(api.getRequests('submitSurveyResponse')[1].body).toEqual({
    version: 2,
    answers: [
      { questionId: 'next-city', value: 1 },
      { questionId: 'overall', value: 4 },
    ],
  });
});

it("opens a session's feedback in the same form", async () => {
  await renderSession({ listSurveys: { items: [{ ...SURVEY, sessionId: SESSION_ID }] } });

  await pressControl('Feedback', 'tab');
  await pressControl(/^Exit survey/);

  expect(await screen.findByText('Staff see the results without names.')).toBeOnTheScreen();
});
