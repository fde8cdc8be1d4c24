import {
  BLOCK_MINUTES_RANGE,
  MAX_COUNT,
  MAX_LENGTH,
  MIN_BIRTH_YEAR,
  MIN_PLAYERS_RANGE,
  PASSWORD_LENGTH,
} from '@/constants/limits';
import { parseAmount } from '@/lib/money';
import { ROLES } from '@/lib/roles';
import { MAX_SERIES_LENGTH } from '@/lib/series';
import { BIB_ORDER } from '@/lib/teams/plan-teams';

import openApi from '../../../services/api/openapi.json';

const { schemas } = openApi.components;

function getRange({ minimum, maximum }) {
  return { min: minimum, max: maximum };
}

describe('the OpenAPI document', () => {
  it('has the text lengths of MAX_LENGTH', () => {
    expect(MAX_LENGTH).toEqual({
      name: schemas.NewPlayer.properties.name.maxLength,
      label: schemas.PositionEntry.properties.name.maxLength,
      phoneNumber: schemas.MedicalContact.properties.phone.maxLength,
      email: schemas.LoginRequest.properties.email.maxLength,
      longText: schemas.HealthRecordChanges.properties.allergies.maxLength,
    });
  });

  it('has the list lengths of MAX_COUNT', () => {
    expect(MAX_COUNT).toEqual({
      blocks: schemas.NewTrainingSession.properties.blocks.maxItems,
      positions: schemas.DivisionChanges.properties.positions.maxItems,
      documentKinds: schemas.NewTour.properties.documentKinds.maxItems,
      invitedEmails: schemas.InvitationRequest.properties.emails.maxItems,
      linkedPlayers: schemas.InvitationRequest.properties.playerIds.maxItems,
    });
  });

  it('has the lengths of PASSWORD_LENGTH', () => {
    const { minLength, maxLength } = schemas.PasswordChange.properties.newPassword;

    expect(PASSWORD_LENGTH).toEqual({ minCharacters: minLength, maxBytes: maxLength });
  });

  it.each([
    ['BLOCK_MINUTES_RANGE', BLOCK_MINUTES_RANGE, getRange(schemas.BlockPlan.properties.minutes)],
    [
      'MIN_PLAYERS_RANGE',
      MIN_PLAYERS_RANGE,
      getRange(schemas.DivisionChanges.properties.minPlayersPerTeam),
    ],
    ['MIN_BIRTH_YEAR', MIN_BIRTH_YEAR, schemas.NewPlayer.properties.birthYear.minimum],
    [
      'MAX_SERIES_LENGTH',
      MAX_SERIES_LENGTH,
      schemas.CreateTrainingSessions.properties.sessions.maxItems,
    ],
    ['BIB_ORDER', BIB_ORDER, schemas.BibColor.enum],
    ['BIB_ORDER.length', BIB_ORDER.length, schemas.ReplaceTeams.properties.teams.maxItems],
    ['ROLES', ROLES, schemas.Role.enum],
  ])('has the value of %s', (_name, appValue, apiValue) => {
    expect(appValue).toEqual(apiValue);
  });

  it.each([
    ['999999999999.99', true],
    ['1000000000000.00', false],
  ])('agrees with parseAmount that the validity of %s is %s', (amount, isValid) => {
    expect(new RegExp(schemas.CreateReceipt.properties.amount.pattern).test(amount)).toBe(isValid);
    expect(parseAmount(amount, 'en-GB') !== null).toBe(isValid);
  });
});
