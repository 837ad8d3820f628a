type Tags = Record<string, string>;

export interface ProbedStream {
  index: number;
  codec_type?: string;
  codec_name?: string;
  codec_tag_string?: string;
  profile?: string;
  width?: number;
  height?: number;
  pix_fmt?: string;
  sample_aspect_ratio?: string;
  field_order?: string;
  color_range?: string;
  color_space?: string;
  color_primaries?: string;
  color_transfer?: string;
  r_frame_rate?: string;
  avg_frame_rate?: string;
  time_base: string;
  start_time?: string;
  duration_ts?: number;
  has_b_frames?: number;
  /** Missing if FFmpeg has no decoder for the track. */
  sample_fmt?: string;
  sample_rate?: string;
  channels?: number;
  channel_layout?: string;
  disposition?: Record<string, number>;
  side_data_list?: {
    rotation?: number;
    dv_bl_signal_compatibility_id?: number;
    el_present_flag?: number;
  }[];
  tags?: Tags;
}

/** The part of ffprobe's JSON that is used. */
export interface ProbeReport {
  streams: ProbedStream[];
  format: {
    format_name: string;
    probe_score: number;
    start_time?: string;
    duration?: string;
    tags?: Tags;
  };
}

/** Matroska writes tag names in upper case. */
export function findTag(
  tags: Tags | undefined,
  name: string,
): string | undefined {
  return tags?.[name] ?? tags?.[name.toUpperCase()];
}

export function parseRatio(text = ''): [number, number] | null {
  const [numerator = 0, denominator = 0] = text.split(/[/:]/).map(Number);
  return numerator > 0 && denominator > 0 ? [numerator, denominator] : null;
}
