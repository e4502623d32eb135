import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type PatientTabParamList = {
  Today: undefined;
  Progress: undefined;
  Journal: undefined;
  Messages: undefined;
};

export type ClinicianTabParamList = {
  Patients: undefined;
  Library: undefined;
  Alerts: undefined;
  Messages: undefined;
};

export type RootStackParamList = {
  // Signed out
  Welcome: undefined;
  SignIn: { email: string; isExpired?: boolean } | undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };

  // Signed in, until the disclaimer is accepted
  AcceptDisclaimer: undefined;

  // Patients
  PatientTabs: NavigatorScreenParams<PatientTabParamList> | undefined;
  GuidedSession: undefined;
  JournalEntry: { entryId?: string } | undefined;

  // Clinicians
  ClinicianTabs: NavigatorScreenParams<ClinicianTabParamList> | undefined;
  InvitePatient: { code: string };
  PatientDetail: { patientId: string };
  ExerciseHistory: { patientId: string; prescriptionKey: string; exerciseName: string };

  ProgramBuilder: { patientId: string; mode: "new" | "edit"; addedExerciseId?: string };
  AddToProgram: { exerciseId: string };
  ExerciseEditor: { exerciseId?: string; sourceExerciseId?: string } | undefined;

  // Both roles
  ExerciseDetail: { exerciseId: string } | { programId: string; prescriptionId: string };

  SessionDetail: { patientId: string; sessionId: string };

  Thread: { conversationId: string };
  Settings: undefined;
  EditName: undefined;
  TimeZone: undefined;
  ChangePassword: undefined;
  Disclaimer: undefined;
};

export type RouteName = keyof RootStackParamList;

export type TabName = keyof PatientTabParamList | keyof ClinicianTabParamList;

export type StackScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation()
    interface RootParamList extends RootStackParamList {}
  }
}
