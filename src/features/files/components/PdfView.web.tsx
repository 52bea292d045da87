import type { PdfViewProps } from './PdfView';

export function PdfView({ uri, name }: PdfViewProps) {
  return <iframe title={name} src={uri} className="flex-1 border-0" />;
}
