export const faces = {
  regular: { latin: 'Manrope_500Medium', devanagari: 'NotoSansDevanagari_400Regular' },
  bold: { latin: 'Manrope_700Bold', devanagari: 'NotoSansDevanagari_700Bold' },
  heavy: { latin: 'Manrope_800ExtraBold', devanagari: 'NotoSansDevanagari_700Bold' },
  mono: { latin: 'IBMPlexMono_500Medium', devanagari: 'NotoSansDevanagari_700Bold' },
} as const;

export type Face = (typeof faces)[keyof typeof faces];
export type Script = keyof Face;
export type FontName = Face[Script];
