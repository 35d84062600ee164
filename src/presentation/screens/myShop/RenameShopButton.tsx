import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { useIsOnline } from '../../../data/api/connection';
import { useConfig } from '../../../data/queries/config';
import { useRenameShopMutation } from '../../../data/queries/myShop';
import { createTextSchema } from '../../../domain/textSchema';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { IconButton } from '../../components/IconButton';
import { OfflineHint } from '../../components/Offline';
import { Sheet } from '../../components/Sheet';
import { SheetFooter } from '../../components/SheetFooter';
import { FormTextField } from '../../components/TextField';
import { useVerificationGate } from '../../hooks/useVerificationGate';

interface FormProps {
  initialName: string;
  onNameChange(name: string): void;
  onSaved(): void;
}

function RenameForm({ initialName, onNameChange, onSaved }: FormProps) {
  const { limits } = useConfig();
  const isOnline = useIsOnline();
  const renaming = useRenameShopMutation();
  const nameSchema = createTextSchema({
    minLength: limits.minShopNameLength,
    maxLength: limits.maxShopNameLength,
    requiredMessage: 'Enter a name for your shop.',
  });
  const form = useForm({
    defaultValues: { name: initialName },
    resolver: zodResolver(z.object({ name: nameSchema })),
  });
  const saveName = form.handleSubmit(({ name }) => renaming.mutate(name, { onSuccess: onSaved }));
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Shop name"
        hint="Every member can see it, so leave out your surname."
        characterLimit={limits.maxShopNameLength}
        autoCapitalize="words"
        autoComplete="off"
        selectTextOnFocus
        enterKeyHint="done"
        onChange={event => onNameChange(event.nativeEvent.text)}
        onSubmitEditing={() => saveName()}
      />
      <SheetFooter submitCount={form.formState.submitCount}>
        <ErrorNotice error={renaming.error} />
        <OfflineHint />
        <Button
          label="Save name"
          isBusy={renaming.isPending}
          isDisabled={!isOnline}
          onPress={saveName}
        />
      </SheetFooter>
    </>
  );
}

/** Opens a sheet that renames the shop. Typed text survives closing the sheet. */
export function RenameShopButton({ name }: { name: string | null }) {
  const runIfVerified = useVerificationGate();
  const [isOpen, setIsOpen] = useState(false);
  const [typedName, setTypedName] = useState<string | null>(null);
  return (
    <>
      <IconButton
        icon="pencil"
        label="Rename shop"
        onPress={() => runIfVerified(() => setIsOpen(true))}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Name your shop">
        <RenameForm
          initialName={typedName ?? name ?? ''}
          onNameChange={setTypedName}
          onSaved={() => {
            setTypedName(null);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
