import type { Unit } from '@fleet/domain/unit';
import type { Zone, ZoneGeometry } from '@fleet/domain/zone';
import type { ZoneDetails } from '@fleet/domain/zone-input';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../data/root';
import { useSave } from '../../data/use-save';
import { ProblemBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { goBack } from '../../ui/go-back';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { Inline } from '../../ui/stack';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { ShapeCanvas } from './shape-canvas';
import { useShapeEditor, type ShapeEditor } from './use-shape-editor';
import { ZoneDetailsSheet } from './zone-details-sheet';

interface Props {
  /** Without one, a new zone is drawn. */
  zone: Zone | undefined;
  zones: Zone[];
  units: Unit[];
}

export function ZoneEditor({ zone, zones, units }: Props) {
  const { t } = useTranslation();
  const { api } = useClient();
  const confirm = useConfirm();
  const editor = useShapeEditor(zone?.geometry);
  const leave = useDiscardGuard(editor.isEdited);
  const { save, attempt } = useSave('zones', () => leave(() => goBack('/zones')));
  const [isNaming, setIsNaming] = useState(false);
  const otherZones = useMemo(() => zones.filter((other) => other !== zone), [zones, zone]);
  const { geometry } = editor;

  function store(details: ZoneDetails, shape: ZoneGeometry) {
    if (!zone) return api.zones.create.mutate({ ...details, geometry: shape });
    return api.zones.update.mutate({
      id: zone.id,
      ...details,
      ...(editor.isEdited && { geometry: shape }),
    });
  }

  async function remove({ id, name }: Zone) {
    const confirmed = await confirm({
      title: t('zones.editor.deleteQuestion', { name }),
      message: t('zones.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (confirmed) save(t('zones.editor.deleted'), () => api.zones.delete.mutate({ id }));
  }

  return (
    <Screen
      title={zone?.name ?? t('zones.new')}
      subtitle={t('zones.editor.corners', { count: editor.draft.flat(2).length })}
      back="/zones"
      width="full"
      scroll={false}
      actions={
        zone && (
          <IconButton
            kind="housing"
            icon={Trash}
            label={t('zones.editor.delete')}
            onPress={() => void remove(zone)}
          />
        )
      }
      footer={
        <>
          {!isNaming && <ProblemBanner problem={attempt.problem} />}
          <EditorKeys editor={editor} onDone={() => setIsNaming(true)} />
        </>
      }
    >
      <ShapeCanvas editor={editor} zone={zone} otherZones={otherZones} />
      {isNaming && geometry && (
        <ZoneDetailsSheet
          zone={zone}
          units={units}
          attempt={attempt}
          onSave={(details) => save(t('zones.editor.saved'), () => store(details, geometry))}
          onClose={() => {
            setIsNaming(false);
            attempt.reset();
          }}
        />
      )}
    </Screen>
  );
}

function EditorKeys({ editor, onDone }: { editor: ShapeEditor; onDone: () => void }) {
  const { t } = useTranslation();
  if (editor.picked) {
    return (
      <Inline align="stretch">
        <Button label={t('common.cancel')} onPress={editor.letGo} />
        <Button
          grow
          kind="trigger"
          icon={Trash}
          label={t('zones.editor.removeCorner')}
          onPress={editor.removePicked}
        />
      </Inline>
    );
  }
  return (
    <Inline align="stretch">
      <Button
        icon={Undo2}
        label={t('zones.editor.undo')}
        disabled={!editor.isEdited}
        onPress={editor.undo}
      />
      <Button
        grow
        kind="trigger"
        label={t('zones.editor.next')}
        disabled={!editor.geometry || Boolean(editor.crossing)}
        onPress={onDone}
      />
    </Inline>
  );
}
