REM GENRE Jazz
REM DATE 1958
PERFORMER "Theo Brandt"
TITLE "Yardley Hall"
FILE "CDImage.wav" WAVE
  TRACK 01 AUDIO
    TITLE "Velvet Rope"
    INDEX 01 00:00:00
  TRACK 02 AUDIO
    TITLE "Waltz for the Ushers"
    INDEX 01 00:28:00
  TRACK 03 AUDIO
    TITLE "Yardley Stomp"
    INDEX 01 00:56:00
