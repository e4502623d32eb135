//! Renders each picture of the catalog on first use, and keeps the result.

use std::collections::HashMap;
use std::sync::{LazyLock, OnceLock};

use limbwise_figure::{Drawing, Motion, Side};
use serde::Serialize;
use tokio::sync::OnceCell;
use uuid::Uuid;

use crate::catalog::get_catalog;
use crate::contract::figures::FigureThumbnail;
use crate::error::{ApiError, ApiResult};
use crate::response::cacheable_json::CacheableJson;

struct FigureCache {
    motion: &'static Motion,
    thumbnail: OnceCell<CacheableJson>,
    animation: OnceCell<CacheableJson>,
    print_drawings: OnceLock<[Drawing; 2]>,
}

static THUMBNAIL_BUNDLE: OnceCell<CacheableJson> = OnceCell::const_new();
static FIGURE_CACHES: LazyLock<HashMap<(Uuid, Side), FigureCache>> = LazyLock::new(|| {
    let mut caches = HashMap::new();
    for exercise in &get_catalog().exercises {
        for side in [Side::Left, Side::Right] {
            let cache = FigureCache {
                motion: &exercise.motion,
                thumbnail: OnceCell::new(),
                animation: OnceCell::new(),
                print_drawings: OnceLock::new(),
            };
            caches.insert((exercise.id, side), cache);
        }
    }
    caches
});

pub async fn get_thumbnail_bundle() -> ApiResult<&'static CacheableJson> {
    get_or_render(&THUMBNAIL_BUNDLE, || {
        let exercises = get_catalog().exercises.iter();
        let thumbnails = exercises.map(|exercise| FigureThumbnail {
            figure_id: exercise.id,
            drawing: exercise.motion.render_thumbnail(Side::Right),
        });
        thumbnails.collect::<Vec<_>>()
    })
    .await
}

pub async fn get_thumbnail(figure_id: Uuid, side: Side) -> ApiResult<&'static CacheableJson> {
    let cache = get_figure_cache(figure_id, side)?;
    get_or_render(&cache.thumbnail, move || {
        cache.motion.render_thumbnail(side)
    })
    .await
}

pub async fn get_animation(figure_id: Uuid, side: Side) -> ApiResult<&'static CacheableJson> {
    let cache = get_figure_cache(figure_id, side)?;
    get_or_render(&cache.animation, move || {
        cache.motion.render_animation(side)
    })
    .await
}

/// Returns the start and end drawings for a handout. CPU-bound on first use.
pub fn get_print_drawings(figure_id: Uuid, side: Side) -> Option<&'static [Drawing; 2]> {
    let cache = FIGURE_CACHES.get(&(figure_id, side))?;
    let render = || cache.motion.render_start_and_end(side);
    Some(cache.print_drawings.get_or_init(render))
}

fn get_figure_cache(figure_id: Uuid, side: Side) -> ApiResult<&'static FigureCache> {
    FIGURE_CACHES
        .get(&(figure_id, side))
        .ok_or_else(|| ApiError::not_found("figure"))
}

async fn get_or_render<T: Serialize>(
    cell: &OnceCell<CacheableJson>,
    render: impl FnOnce() -> T + Send + 'static,
) -> ApiResult<&CacheableJson> {
    cell.get_or_try_init(async || {
        Ok(tokio::task::spawn_blocking(|| CacheableJson::encode(&render())).await??)
    })
    .await
}
