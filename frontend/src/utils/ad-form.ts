import {
  type AdFields,
  type AdProblems,
  adFieldsSchema,
  BLANK_AD_FIELDS,
  findAdProblems,
  formatPounds,
  type Nation,
  needsLandlordRegistration,
  parseTypedMoney,
  POSTCODE_NOT_FOUND_MESSAGE,
  type PostcodeLocation,
  type RentPeriod,
  settleAdFields,
  toMonthlyPence,
} from '@flatshare/contract';

export type AdFieldName = keyof AdFields;

export type TypedFieldName =
  | 'postcode'
  | 'landlordRegistration'
  | 'title'
  | 'description'
  | 'householdNotes'
  | 'rent'
  | 'deposit'
  | 'billsEstimatePcm'
  | 'flatmateAgeMin'
  | 'flatmateAgeMax';

/** An ad as its owner left it: typed answers stay as text, valid or not. */
export type AdForm = Omit<AdFields, TypedFieldName> &
  Record<TypedFieldName, string> & { rentPeriod: RentPeriod };

export type AdLocation = Omit<PostcodeLocation, 'imprecisionMetres'>;

/** The server's answer about some typed text. A null location is "not found". */
export type PostcodeLookup = { typed: string; location: AdLocation | null };

type FormWithLookup = { form: AdForm; lookup: PostcodeLookup | null };

export type FormReading = {
  /** Only the valid answers, so the server will accept them. */
  fields: AdFields;
  problems: AdProblems;
  location: AdLocation | null;
  /** True while the typed postcode has yet to reach the server. */
  isPostcodeUnchecked: boolean;
  unasked: Set<AdFieldName>;
};

const FIELD_NAMES = adFieldsSchema.keyof().options;

export function toTypedMoney(pence: number | null): string {
  return pence === null ? '' : formatPounds(pence).replace('£', '');
}

/** Takes the advertiser's answers out of anything that holds them, such as a whole ad. */
export function pickAdFields(source: Partial<AdFields>): AdFields {
  return Object.fromEntries(
    FIELD_NAMES.map((name) => [name, source[name] ?? BLANK_AD_FIELDS[name]]),
  ) as AdFields;
}

export function toAdForm(fields: AdFields): AdForm {
  return {
    ...fields,
    postcode: fields.postcode ?? '',
    landlordRegistration: fields.landlordRegistration ?? '',
    title: fields.title ?? '',
    description: fields.description ?? '',
    rent: toTypedMoney(fields.rent?.pence ?? null),
    rentPeriod: fields.rent?.period ?? 'month',
    deposit: toTypedMoney(fields.deposit),
    billsEstimatePcm: toTypedMoney(fields.billsEstimatePcm),
    flatmateAgeMin: String(fields.flatmateAgeMin ?? ''),
    flatmateAgeMax: String(fields.flatmateAgeMax ?? ''),
  };
}

export const BLANK_AD_FORM = toAdForm(BLANK_AD_FIELDS);

type Answer = { value: unknown } | { problem: string };

function readTypedAnswer({
  name,
  typed,
  rentPeriod,
}: {
  name: AdFieldName;
  typed: string;
  rentPeriod: RentPeriod;
}): Answer {
  if (typed.trim() === '') return { value: BLANK_AD_FIELDS[name] };
  if (name === 'flatmateAgeMin' || name === 'flatmateAgeMax') {
    return { value: /^\s*\d+\s*$/.test(typed) ? Number(typed) : NaN };
  }
  if (name !== 'rent' && name !== 'deposit' && name !== 'billsEstimatePcm') {
    return { value: typed };
  }
  const money = parseTypedMoney(typed);
  if ('problem' in money) return money;
  const amount = { pence: money.pence, period: money.period ?? rentPeriod };
  if (name === 'rent') return { value: amount };
  if (name === 'deposit') return { value: money.pence };
  return { value: toMonthlyPence({ period: 'month', ...money }) };
}

function readAnswer({
  form,
  name,
}: {
  form: AdForm;
  name: AdFieldName;
}): Answer {
  const given = form[name];
  const answer =
    typeof given === 'string'
      ? readTypedAnswer({ name, typed: given, rentPeriod: form.rentPeriod })
      : { value: given };
  if ('problem' in answer) return answer;
  const parsed = adFieldsSchema.shape[name].safeParse(answer.value);
  return parsed.success
    ? { value: parsed.data }
    : { problem: parsed.error.issues[0]?.message ?? parsed.error.message };
}

/** Asks the contract which answers it would clear or refuse, so the form never restates its rules. */
function findUnaskedQuestions({
  fields,
  nation,
}: {
  fields: AdFields;
  nation: Nation | null;
}): Set<AdFieldName> {
  const anyAnswer = Symbol();
  const unasked = new Set(
    FIELD_NAMES.filter(
      (name) =>
        (settleAdFields({ ...fields, [name]: anyAnswer })[name] as unknown) !==
        anyAnswer,
    ),
  );
  const withPreference: AdFields = { ...fields, genderPreference: 'female' };
  if (findAdProblems({ fields: withPreference, nation }).genderPreference) {
    unasked.add('genderPreference');
  }
  const { advertiserType } = fields;
  if (!needsLandlordRegistration({ advertiserType, nation })) {
    unasked.add('landlordRegistration');
  }
  return unasked;
}

function withoutAnswers(fields: AdFields, names: Iterable<string>): AdFields {
  const cleared = Array.from(names, (name) => [name, undefined]);
  return settleAdFields(
    pickAdFields({ ...fields, ...Object.fromEntries(cleared) }),
  );
}

export function readAdForm({ form, lookup }: FormWithLookup): FormReading {
  const answers: Record<string, unknown> = {};
  const problems: AdProblems = {};
  for (const name of FIELD_NAMES) {
    const answer = readAnswer({ form, name });
    if ('problem' in answer) problems[name] = answer.problem;
    else answers[name] = answer.value;
  }

  const typedPostcode = form.postcode.trim();
  const isChecked = lookup?.typed === typedPostcode;
  const location = isChecked ? lookup.location : null;
  if (isChecked && !location) problems.postcode = POSTCODE_NOT_FOUND_MESSAGE;
  const nation = location?.nation ?? null;

  const given = pickAdFields({ ...answers, postcode: location?.postcode });
  const unasked = findUnaskedQuestions({ fields: given, nation });
  for (const name of unasked) delete problems[name];
  const asked = withoutAnswers(given, unasked);
  const broken = findAdProblems({ fields: asked, nation });

  return {
    fields: withoutAnswers(asked, Object.keys(broken)),
    problems: { ...broken, ...problems },
    location,
    isPostcodeUnchecked:
      typedPostcode !== '' && !isChecked && !problems.postcode,
    unasked,
  };
}
