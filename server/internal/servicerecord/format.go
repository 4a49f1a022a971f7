package servicerecord

import (
	"fmt"
	"time"

	"fallbuch/server/internal/api"
)

const dateLayout = "02.01.2006"

var activityLabels = map[api.Activity]string{
	api.ActivityDirectContact: "Direktkontakt",
	api.ActivityIndirectWork:  "Indirekte Leistung",
	api.ActivityTravel:        "Fahrzeit",
	api.ActivityNoShow:        "Fehlkontakt",
	api.ActivityInternal:      "Intern",
}

// FormatActivity returns the German name that exports use.
func FormatActivity(activity api.Activity) string {
	return activityLabels[activity]
}

// FormatStart returns the wall-clock time of start.
func FormatStart(start time.Time, location *time.Location) string {
	return start.In(location).Format("15:04")
}

// FormatEnd is FormatStart, except that midnight ends the day as 24:00.
func FormatEnd(end time.Time, location *time.Location) string {
	if text := FormatStart(end, location); text != "00:00" {
		return text
	}
	return "24:00"
}

func formatDuration(minutes int) string {
	return fmt.Sprintf("%d:%02d", minutes/60, minutes%60)
}

func formatDateRange(from, until api.Date) string {
	return from.Format(dateLayout) + " – " + until.Format(dateLayout)
}

// formatSignedTimes is for an entry that has signatures.
func formatSignedTimes(entry api.ServiceRecordEntry, location *time.Location) string {
	text := FormatStart(*entry.SignedStart, location)
	if signedDay := entry.SignedStart.In(location).Format(dateLayout); signedDay != entry.Date.Format(dateLayout) {
		text = signedDay + " " + text
	}
	if entry.SignedEnd != nil {
		text += "–" + FormatEnd(*entry.SignedEnd, location)
	}
	return text
}
