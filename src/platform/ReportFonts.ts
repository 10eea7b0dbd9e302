/** The app's TrueType files in base64. A printed page cannot load a font from a file. */
export interface ReportFonts {
  regular: string;
  bold: string;
}
