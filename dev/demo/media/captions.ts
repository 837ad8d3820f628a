/** By file name suffix. They fit `alpine-spot-v2`. */
export const CAPTION_FILES = {
  '.en.srt': `1
00:00:00,500 --> 00:00:03,500
Before the day begins,
the lake holds its breath.

2
00:00:04,500 --> 00:00:07,500
The valley turns to gold.

3
00:00:08,500 --> 00:00:11,000
First light, above the ridge.

4
00:00:12,000 --> 00:00:14,500
<i>Wind over the glacier</i>

5
00:00:15,500 --> 00:00:18,000
Every path leads somewhere new.

6
00:00:19,000 --> 00:00:23,000
Stay until the last light.

7
00:00:24,500 --> 00:00:26,500
{\\an8}Your mountains are waiting.
`,
  '.de.vtt': `WEBVTT

00:00.500 --> 00:03.500
Bevor der Tag beginnt,
hält der See den Atem an.

00:04.500 --> 00:07.500
Das Tal wird zu Gold.

00:08.500 --> 00:11.000
Erstes Licht über dem Grat.

00:12.000 --> 00:14.500
<i>Wind über dem Gletscher</i>

00:15.500 --> 00:18.000
Jeder Weg führt zu etwas Neuem.

00:19.000 --> 00:23.000
Bleib bis zum letzten Licht.

00:24.500 --> 00:26.500 line:0
Deine Berge warten.
`,
};
