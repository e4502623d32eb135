import { randomUUID } from "node:crypto";

import type {
  AuthSession,
  Exercise,
  Program,
  Role,
  SignUpRequest,
} from "../../client/api/generated";
import { getDateInZone } from "../../client/lib/timeZones";
import demoAccounts from "../../dev/accounts.json";
import { createJsonClient } from "./jsonClient";

/** 60 characters. */
export const LONG_NAME = "Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Torre";

type AccountOptions = Partial<Pick<SignUpRequest, "displayName" | "timeZone">>;

export interface ProgramOptions {
  name?: string;
  /** Every day by default. */
  weekdays?: number[];
  /** The patient's today by default. */
  startDate?: string;
  sessionsPerDay?: number;
  precautions?: string;
  /** `exercise` is a name from the library. The dose is 3 × 10 by default. */
  prescriptions?: ({ exercise: string } & Record<string, unknown>)[];
}

export function createEmailAddress() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Builds test data through the real API. */
export function createApi(serverUrl: string, getNow: () => Date) {
  const anonymous = createJsonClient(serverUrl);

  function toAccount({ token, user }: AuthSession, password: string) {
    return { token, user, email: user.email, password, ...createJsonClient(serverUrl, token) };
  }
  type Account = ReturnType<typeof toAccount>;

  async function createAccount(role: Role, options: AccountOptions) {
    const password = randomUUID();
    const request = { role, email: createEmailAddress(), password, ...options };
    const account = toAccount(await anonymous.post("/auth/signup", request), password);
    account.user = await account.patch("/me", { disclaimerAccepted: true });
    return account;
  }

  const createClinician = (options?: AccountOptions) =>
    createAccount("clinician", { displayName: "Dana Okafor", ...options });
  const createPatient = (options?: AccountOptions) =>
    createAccount("patient", { displayName: "Helen Brandt", ...options });

  async function link(clinician: Account, patient: Account) {
    const { code } = await clinician.post("/invites");
    return patient.post("/me/link", { code });
  }

  async function findExercise(clinician: Account, name: string) {
    const exercises = await clinician.get<Exercise[]>("/exercises");
    const exercise = exercises.find((entry) => entry.name === name);
    if (!exercise) throw new Error(`The library has no exercise named ${name}`);
    return exercise;
  }

  async function assignProgram(
    clinician: Account,
    patient: Account,
    { prescriptions = [{ exercise: "Heel Slide" }], ...programOptions }: ProgramOptions = {},
  ) {
    const patientPath = `/patients/${patient.user.id}`;
    const { program: activeProgram } = await clinician.get(`${patientPath}/program`);
    const program = {
      name: "Knee, weeks 3–6",
      weekdays: [0, 1, 2, 3, 4, 5, 6],
      startDate: getDateInZone(getNow(), patient.user.timeZone),
      ...programOptions,
      prescriptions: await Promise.all(
        prescriptions.map(async ({ exercise, note, progressionEnabled, ...dose }) => {
          const { id: exerciseId } = await findExercise(clinician, exercise);
          return {
            dose: { exerciseId, sets: 3, reps: 10, holdSeconds: 0, ...dose },
            note,
            progressionEnabled,
          };
        }),
      ),
    };
    return clinician.post<Program>(`${patientPath}/programs`, {
      id: randomUUID(),
      replacedProgramId: activeProgram?.id ?? null,
      program,
    });
  }

  return {
    anonymous,
    createClinician,
    createPatient,
    link,
    findExercise,
    assignProgram,
    async createLinkedPair() {
      const [clinician, patient] = await Promise.all([createClinician(), createPatient()]);
      return { clinician, patient, link: await link(clinician, patient) };
    },
    async signInDemo(displayName: string) {
      const { clinician, patients, password } = demoAccounts;
      const email = [clinician, ...patients].find(
        (entry) => entry.displayName === displayName,
      )?.email;
      return toAccount(await anonymous.post("/auth/login", { email, password }), password);
    },
  };
}

export type Api = ReturnType<typeof createApi>;
export type Account = Awaited<ReturnType<Api["createPatient"]>>;
