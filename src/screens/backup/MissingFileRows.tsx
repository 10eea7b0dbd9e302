import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';

import { Banner } from '../../components/ui/Banner';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import type { MissingFile } from '../../domain/backup/missingMedia';
import { formatCount, formatNumber } from '../../domain/formatQuantities';

const FIRST_ROW_COUNT = 5;
const NEXT_ROW_COUNT = 50;

export function MissingFileRows({ files }: { files: readonly MissingFile[] }): ReactElement | null {
  const [rowCount, setRowCount] = useState(FIRST_ROW_COUNT);
  if (files.length === 0) return null;
  return (
    <>
      <Banner
        tone="warning"
        message={`${formatCount(files.length, 'file was', 'files were')} not on the phone when this backup was made. Everything else is in it.`}
      />
      <RowGroup title="Missing files">
        {files.slice(0, rowCount).map(({ path, label }) => (
          <Row key={path} icon={FileX} label={label} />
        ))}
        {files.length > rowCount && (
          <Row
            label="Show more"
            value={`${formatNumber(files.length - rowCount)} more`}
            valueTone="muted"
            onPress={() => setRowCount(rowCount + NEXT_ROW_COUNT)}
          />
        )}
      </RowGroup>
    </>
  );
}
