//! garde rules whose messages name the bounds and the value.

/// A required or optional integer field.
pub trait IntegerField {
    fn to_integer(&self) -> Option<i64>;
}

macro_rules! implement_integer_field {
    ($($integer:ty),+) => {$(
        impl IntegerField for $integer {
            fn to_integer(&self) -> Option<i64> {
                Some(i64::from(*self))
            }
        }
    )+};
}

implement_integer_field!(u8, i16, u16, i32, u32, i64);

impl IntegerField for u64 {
    fn to_integer(&self) -> Option<i64> {
        Some(i64::try_from(*self).unwrap_or(i64::MAX))
    }
}

impl<T: IntegerField> IntegerField for Option<T> {
    fn to_integer(&self) -> Option<i64> {
        self.as_ref().and_then(T::to_integer)
    }
}

/// Requires an integer in `min..=max`: `#[garde(custom(in_range(0, 120)))]`.
pub fn in_range<T: IntegerField>(min: i64, max: i64) -> impl FnOnce(&T, &()) -> garde::Result {
    move |field, ()| match field.to_integer() {
        Some(value) if !(min..=max).contains(&value) => Err(garde::Error::new(format!(
            "must be in {min}..={max}, got {value}"
        ))),
        _ => Ok(()),
    }
}
