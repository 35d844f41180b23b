import {
    assertNoUnseenEdit,
    updateEditorIds,
    type EditedRecord,
} from '../sync/edit-conflict';
import type { Payslip } from './records';

type EditableLines = Partial<Pick<Payslip, 'basePay' | 'adjustments'>>;

/** Returns the `editorIds` of the draft with the `edited` lines. Refuses a change to a line of `stored` that differs from `expected`. */
export function attributeLineEdits(
    {
        stored,
        edited,
        expected,
    }: { stored?: Payslip; edited: EditableLines; expected?: EditableLines },
    actorId: string,
): EditedRecord['editorIds'] {
    const ids = [stored, edited].flatMap((lines) =>
        (lines?.adjustments ?? []).map(({ id }) => id),
    );
    const indexLines = ({
        basePay = null,
        adjustments,
    }: EditableLines = {}): object => ({
        basePay,
        ...Object.fromEntries(
            ids.map((id) => [id, adjustments?.find((item) => item.id === id)]),
        ),
    });
    const storedLines = indexLines(stored);
    const editedLines = indexLines(edited);
    const editorIds = stored?.editorIds ?? {};
    assertNoUnseenEdit(
        storedLines,
        editedLines,
        expected && indexLines(expected),
        // A line without an editor was deleted with its draft.
        (field) =>
            editorIds[field]
                ? { code: 'payslip_line_edited', actorId: editorIds[field] }
                : { code: 'payslip_draft_deleted' },
    );
    return updateEditorIds(editorIds, storedLines, editedLines, actorId);
}
