import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createInitialScoreFields } from '../../domain/documentBuilders';
import { getScoreId } from '../../domain/documentIds';
import type { ScoreFields, Session } from '../../domain/documents';
import { LIMITS } from '../../domain/limits';
import type { Actor } from '../../domain/permissions';
import type { Attribute, AttributeValues } from '../../domain/scoring';
import type { KeyValueStorage, Unsubscribe } from '../platform/services';
import type { DataClient } from './dataClient';
import { queryOwnSessionScores } from './queries';
import { createStoredValue, type StoredValue } from './storedValue';
import { saveScore } from './writes/scoreWrites';

const NOTES_SAVE_DELAY_MS = 600;

interface ScoreEditorOptions {
  client: DataClient;
  storage: KeyValueStorage;
  actor: Actor;
  session: Session;
  sampleId: string;
  onError(error: unknown): void;
}

/** The number of code points by which `notes` exceeds the limit, or 0. */
export function countExcessCharacters(notes: string): number {
  return Math.max(0, Array.from(notes).length - LIMITS.notes.max);
}

/** Edits the user's score of one sample. Input in progress takes precedence over snapshots. */
export class ScoreEditor {
  /** The saved score with the input in progress laid over it. */
  readonly state: StoreApi<ScoreFields>;

  private readonly options: ScoreEditorOptions;
  /** Holds notes over the length limit, which the rules would refuse. */
  private readonly notesDraft: StoredValue<string>;
  private hasNotesDraft = false;
  private draggedValues: AttributeValues = {};
  private typedNotes: string | null = null;
  private notesTimer?: ReturnType<typeof setTimeout>;

  constructor(options: ScoreEditorOptions) {
    const { storage, actor, sampleId } = options;
    this.options = options;
    this.notesDraft = createStoredValue(storage, actor.userId, `notesDraft/${sampleId}`);
    this.state = createStore(() => this.getSavedFields());
  }

  /** Follows the saved score until the returned function is called, which also saves. */
  start(): Unsubscribe {
    const { client, actor, session } = this.options;
    const unsubscribe = client.queries.subscribe(queryOwnSessionScores(actor, session.id), () =>
      this.refreshState(),
    );
    this.refreshState();
    void this.restoreNotesDraft();
    return () => {
      unsubscribe();
      this.saveInput();
    };
  }

  /** Shows `value` without saving it. */
  dragValue(attribute: Attribute, value: number): void {
    this.draggedValues[attribute] = value;
    this.refreshState();
  }

  saveValue(attribute: Attribute, value: number): void {
    delete this.draggedValues[attribute];
    this.saveChanges(({ values }) => ({ values: { ...values, [attribute]: value } }));
  }

  typeNotes(notes: string): void {
    this.typedNotes = notes;
    this.notesTimer ??= setTimeout(() => this.saveNotes(), NOTES_SAVE_DELAY_MS);
    this.refreshState();
  }

  /** Saves the drags and typing in progress, after which snapshots apply to every field again. */
  saveInput(): void {
    const { draggedValues } = this;
    this.draggedValues = {};
    this.saveNotes();
    if (!this.hasNotesDraft) {
      this.typedNotes = null;
    }
    this.saveChanges(({ values }) => ({ values: { ...values, ...draggedValues } }));
  }

  /** Writes nothing when `getChanges` leaves the score as it is. */
  saveChanges(getChanges: (saved: ScoreFields) => Partial<ScoreFields>): void {
    const { client, session, sampleId, onError } = this.options;
    const saved = this.getSavedFields();
    const fields = { ...saved, ...getChanges(saved) };
    if (!isEqual(fields, saved)) {
      saveScore(client, session, sampleId, fields).catch(onError);
    }
    this.refreshState();
  }

  private saveNotes(): void {
    clearTimeout(this.notesTimer);
    this.notesTimer = undefined;
    const notes = this.typedNotes;
    if (notes === null) {
      return;
    }
    const isTooLong = countExcessCharacters(notes) > 0;
    if (!isTooLong) {
      this.saveChanges(() => ({ notes }));
    }
    if (isTooLong || this.hasNotesDraft) {
      this.notesDraft.write(isTooLong ? notes : null).catch(this.options.onError);
    }
    this.hasNotesDraft = isTooLong;
  }

  private async restoreNotesDraft(): Promise<void> {
    const notes = await this.notesDraft.read();
    if (notes !== null) {
      this.hasNotesDraft = true;
      this.typedNotes ??= notes;
      this.refreshState();
    }
  }

  private getSavedFields(): ScoreFields {
    const { client, actor, session, sampleId } = this.options;
    const score = client.queries.getDocument('scores', getScoreId(sampleId, actor.userId));
    return score ?? createInitialScoreFields(session);
  }

  private refreshState(): void {
    const saved = this.getSavedFields();
    this.state.setState({
      ...saved,
      values: { ...saved.values, ...this.draggedValues },
      notes: this.typedNotes ?? saved.notes,
    });
  }
}
