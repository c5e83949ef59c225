import { z } from 'zod';
import { TEXT_RULES } from '../../../shared/api/generated/textRules';
import type { Visit } from '../../../shared/api/types';
import {
  createChoiceSchema,
  createOptionalSchema,
  createPhoneSchema,
  createTextSchema,
} from '../../../shared/utils/fieldSchemas';
import { formatPhone } from '../../../shared/utils/phone';

/** Every input is a string, and an empty one means "not set". */
export function createVisitFormSchema() {
  return z.object({
    name: createTextSchema(TEXT_RULES.personName),
    phone: createPhoneSchema(),
    company: createOptionalSchema(createTextSchema(TEXT_RULES.company)),
    typeId: createChoiceSchema(),
    purposeId: createChoiceSchema(),
    departmentId: createChoiceSchema(),
    hostUserId: createOptionalSchema(z.string()),
    note: createOptionalSchema(createTextSchema(TEXT_RULES.note)),
  });
}

export type VisitFormInput = z.input<ReturnType<typeof createVisitFormSchema>>;
export type VisitFormOutput = z.output<ReturnType<typeof createVisitFormSchema>>;

export function convertToFormInput(
  visit: Partial<Pick<Visit, keyof VisitFormInput>>,
): VisitFormInput {
  return {
    name: visit.name ?? '',
    phone: visit.phone ? formatPhone(visit.phone) : '',
    company: visit.company ?? '',
    typeId: visit.typeId ?? '',
    purposeId: visit.purposeId ?? '',
    departmentId: visit.departmentId ?? '',
    hostUserId: visit.hostUserId ?? '',
    note: visit.note ?? '',
  };
}
