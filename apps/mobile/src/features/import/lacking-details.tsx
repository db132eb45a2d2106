import { ClassMinutes, Seats } from '@pickup/core/contract/roster-files';
import { useState, type ReactNode } from 'react';
import { useText } from '@/text';
import { FieldRow } from '@/ui/field-row';
import { TextField } from '@/ui/text-field';
import { importText } from './text';
import type { PreviewProps } from './use-import';

interface NumberFieldProps {
  label: string;
  hint: string;
  rule: typeof Seats;
  suggested: number;
  onChange: (value: number | null) => void;
}

function NumberField({ rule, suggested, onChange, ...field }: NumberFieldProps): ReactNode {
  const t = useText(importText);
  const [typed, setTyped] = useState<string>();
  const isBad = Boolean(typed) && !rule.safeParse(typed).success;
  return (
    <TextField
      {...field}
      inputMode="numeric"
      value={typed ?? String(suggested)}
      error={isBad ? t.between(rule.minValue ?? 0, rule.maxValue ?? 0) : undefined}
      onChangeText={(text) => {
        setTyped(text);
        onChange(rule.safeParse(text).data ?? null);
      }}
    />
  );
}

/** Asks for what the sheet does not say, with an answer ready. */
export function LackingDetails({ result: { lacks }, choose }: PreviewProps): ReactNode {
  const t = useText(importText);
  const fields = (['classMinutes', 'seats'] as const).flatMap((detail) => {
    const suggested = lacks[detail];
    if (suggested === null) return [];
    return (
      <NumberField
        key={detail}
        {...t.lacks[detail]}
        rule={detail === 'seats' ? Seats : ClassMinutes}
        suggested={suggested}
        onChange={(value) => choose({ [detail]: value })}
      />
    );
  });
  return fields.length > 0 && <FieldRow>{fields}</FieldRow>;
}
