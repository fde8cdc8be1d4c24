MAX_ROSTER_BYTES = 2 * 1024 * 1024
# A sheet of MAX_ROW_COUNT rows and MAX_COLUMN_COUNT columns is about half of this as XML.
MAX_UNCOMPRESSED_BYTES = 10 * 1024 * 1024
MAX_COMPRESSION_RATIO = 100
# Excludes blank rows, the header and the title rows above it.
MAX_ROW_COUNT = 1000
MAX_COLUMN_COUNT = 100
MAX_SHEET_COUNT = 20
MAX_FAMILY_CONTACT_COUNT = 3
# The number of non-blank rows from which the delimiter, sheet and header are detected.
SAMPLE_ROW_COUNT = 25
