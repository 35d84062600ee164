"""The preparation date of food listings."""

from datetime import date, datetime, time, timedelta, timezone

from sorella.context import Context
from sorella.core.errors import InvalidFieldsError
from sorella.listings.models import Category, Listing

MAX_PREP_DATE_LEAD = timedelta(days=366)


def set_prep_date(
    context: Context,
    listing: Listing,
    prep_date: date | None,
    utc_offset_minutes: int | None = None,
) -> None:
    """Validate and set the date of a food listing, or clear it for any other category.

    The date ends at midnight at `utc_offset_minutes`, or else in the deployment's time zone.
    """
    if listing.category is not Category.FOOD:
        listing.prep_date = listing.prep_date_ends_at = None
        return
    if prep_date is None:
        raise InvalidFieldsError({"prepDate": "Choose the day this food is prepared."})
    time_zone = (
        context.settings.time_zone
        if utc_offset_minutes is None
        else timezone(timedelta(minutes=utc_offset_minutes))
    )
    today = context.get_time().astimezone(time_zone).date()
    if prep_date < today:
        raise InvalidFieldsError({"prepDate": "Choose today or a later date."})
    if prep_date > today + MAX_PREP_DATE_LEAD:
        raise InvalidFieldsError({"prepDate": "Choose a date within the next year."})
    listing.prep_date = prep_date
    listing.prep_date_ends_at = datetime.combine(prep_date + timedelta(days=1), time(), time_zone)


def has_prep_date_passed(context: Context, listing: Listing) -> bool:
    return listing.prep_date_ends_at is not None and listing.prep_date_ends_at <= context.get_time()


def require_current_prep_date(context: Context, listing: Listing) -> None:
    if has_prep_date_passed(context, listing):
        raise InvalidFieldsError(
            {"prepDate": "The preparation date has passed. Choose a new date first."}
        )
