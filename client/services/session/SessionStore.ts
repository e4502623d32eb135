import {
  applySessionEvent,
  type ActiveSession,
  type SessionProgram,
} from "../../lib/session/activeSession";
import {
  endSessionState,
  getExitOutcome,
  type SessionEvent,
} from "../../lib/session/sessionMachine";
import {
  createSessionState,
  incrementRevision,
  isAbandoned,
  restoreSessionState,
} from "../../lib/session/sessionState";
import { buildLogWrite, buildSessionWrite } from "../../lib/session/sessionWrites";
import type { Outcome, Write } from "../../lib/writes";
import { generateTimeOrderedId } from "../ids";
import { Store } from "../Store";
import type { SessionStorage } from "./sessionStorage";

export interface SessionSnapshot {
  isLoaded: boolean;
  /** An ended session stays here, in memory only, so that its screen can finish closing. */
  session: ActiveSession | null;
}

export interface SessionDependencies {
  storage: SessionStorage;
  enqueueWrites(writes: Write[]): Promise<void>;
  reportError(error: unknown): void;
}

/** Runs the session machine on the real clock, stores every step and queues the records. */
export class SessionStore extends Store<SessionSnapshot> {
  private pendingCommit: Promise<void> | undefined;

  constructor(private readonly dependencies: SessionDependencies) {
    super({ isLoaded: false, session: null });
  }

  /** An unreadable session is reported and dropped: its logs are already in the queue. */
  async loadSession(): Promise<void> {
    const stored = await this.dependencies.storage.loadSession().catch((error: unknown) => {
      this.dependencies.reportError(error);
      return null;
    });
    const session = stored && { ...stored, state: restoreSessionState(stored.state) };
    this.publishSnapshot({ isLoaded: true, session });
  }

  /** Does nothing while another session is in progress. */
  beginSession(program: SessionProgram, scheduledDate: string): Promise<void> {
    return this.runCommit(async () => {
      if (this.getOpenSession()) return;
      const exerciseCount = program.prescriptions.length;
      const state = createSessionState(
        exerciseCount,
        scheduledDate,
        Date.now(),
        generateTimeOrderedId,
      );
      await this.dependencies.storage.saveSession({ program, state });
      this.publishSession({ program, state });
    });
  }

  dispatch = (event: SessionEvent): void => {
    const session = this.getOpenSession();
    if (!session || this.pendingCommit) return;
    const next = applySessionEvent(session, event, Date.now());
    if (next !== session) this.updateSession(next);
  };

  /** Queues the rating step's draft. On rejection the draft stays on screen. */
  saveLog(): Promise<void> {
    return this.runCommit(async () => {
      const session = this.getOpenSession();
      if (session?.state.stage.name !== "rating") return;
      this.updateSession(await this.enqueueLog(session, session.state.stage.draft, Date.now()));
    });
  }

  /** Saves the session as completed if every exercise has a log, and as partial otherwise. */
  endSession(pain: number | null = null, now: number = Date.now()): Promise<void> {
    return this.runCommit(async () => {
      const session = this.getOpenSession();
      if (!session) return;
      const outcome = getExitOutcome(session.state, pain);
      const logged = outcome ? await this.enqueueLog(session, outcome, now) : session;
      const ended = { ...session, state: endSessionState(session.state, logged.state, now) };
      if (ended.state.hasActivity)
        await this.dependencies.enqueueWrites([buildSessionWrite(ended)]);
      await this.dependencies.storage.removeSession();
      this.publishSession(ended);
    });
  }

  /** Ends a session that has had no event for 12 hours, at the time of its last event. */
  async endAbandonedSession(): Promise<void> {
    const state = this.getOpenSession()?.state;
    if (state && isAbandoned(state, Date.now())) await this.endSession(null, state.updatedAt);
  }

  private async enqueueLog(
    session: ActiveSession,
    outcome: Outcome,
    now: number,
  ): Promise<ActiveSession> {
    // The revision is stored first, so that a process killed after the enqueue never reuses it.
    const revised = { ...session, state: incrementRevision(session.state) };
    await this.dependencies.storage.saveState(revised.state);
    this.publishSession(revised);

    const logged = applySessionEvent(revised, { type: "logSaved", outcome }, now);
    const isFirstLog = session.state.entries.every((entry) => entry.outcome === null);
    const logWrite = buildLogWrite(logged, session.state.exerciseIndex);
    await this.dependencies.enqueueWrites(
      isFirstLog ? [buildSessionWrite(logged), logWrite] : [logWrite],
    );
    return logged;
  }

  /** Commits run one at a time, so a second tap sees the result of the first and does nothing. */
  private runCommit(commit: () => Promise<void>): Promise<void> {
    const result = (this.pendingCommit?.then(commit, commit) ?? commit()).finally(() => {
      if (this.pendingCommit === result) this.pendingCommit = undefined;
    });
    this.pendingCommit = result;
    return result;
  }

  private getOpenSession(): ActiveSession | null {
    const { session } = this.snapshot;
    return session?.state.status === "in_progress" ? session : null;
  }

  private updateSession(session: ActiveSession): void {
    this.publishSession(session);
    this.dependencies.storage.saveState(session.state).catch(this.dependencies.reportError);
  }

  private publishSession(session: ActiveSession): void {
    this.publishSnapshot({ isLoaded: true, session });
  }
}
