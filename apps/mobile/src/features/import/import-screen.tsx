import { ApiError } from '@pickup/core/api-error';
import { getRosterTemplate, importStudents } from '@pickup/core/contract/roster-files';
import { router, usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { create } from 'zustand';
import { download } from '@/api/download';
import { pickFile, type NamedFile } from '@/platform/files';
import { onForget } from '@/session';
import { useMutation } from '@/shaken/react-query';
import { useLanguage, useText } from '@/text';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Column, Section } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { LastImport } from './last-import';
import { PreviewScreen } from './preview-screen';
import { importText } from './text';

// Pasted cells outlast a look at another screen.
const usePasted = create(() => ({ pasted: '' }));
const setPasted = (pasted: string): void => usePasted.setState({ pasted });
onForget(() => setPasted(''));

export function ImportScreen(): ReactNode {
  const t = useText(importText);
  const language = useLanguage();
  const { pasted } = usePasted();
  // Only reloading or closing the page would lose them, and for those the browser asks.
  usePreventRemove(pasted !== '', ({ repeat }) => repeat());
  const [file, setFile] = useState<NamedFile | null>(null);
  const template = useMutation({
    mutationFn: () => download(t.templateFile, getRosterTemplate, { query: { language } }),
  });
  const picking = useMutation({
    async mutationFn() {
      const picked = await pickFile();
      if (picked && picked.bytes.length > importStudents.upload.maxBytes)
        throw new ApiError('file_too_large');
      setFile(picked);
    },
  });

  function finish(): void {
    setFile(null);
    setPasted('');
    router.navigate('/admin/students');
  }

  if (file)
    return <PreviewScreen file={file} onStartOver={() => setFile(null)} onImported={finish} />;
  return (
    <Screen title={t.title} back="/admin/students">
      <Text>{t.intro}</Text>
      <Column gap={8} style={{ marginBottom: 16 }}>
        <Button
          large
          kind={pasted ? 'secondary' : 'primary'}
          icon="upload"
          label={t.chooseFile}
          onPress={picking.mutate}
        />
        <Text variant="small" color="inkSoft" style={{ textAlign: 'center' }}>
          {t.formats}
        </Text>
        <ErrorBanner error={picking.error} />
      </Column>
      <Section title={t.pasteTitle}>
        <TextField
          multiline
          label={t.paste}
          value={pasted}
          onChangeText={setPasted}
          autoCorrect={false}
        />
        {pasted !== '' && (
          <Button
            kind="primary"
            label={t.preview}
            onPress={() => setFile({ name: t.pasted, bytes: new TextEncoder().encode(pasted) })}
          />
        )}
      </Section>
      <LastImport />
      <Section title={t.templateTitle}>
        <Button
          icon="download"
          label={t.template}
          busy={template.isPending}
          onPress={template.mutate}
        />
        <ErrorBanner error={template.error} />
      </Section>
    </Screen>
  );
}
