//! The store for uploads and PDFs.

use std::{path::Path, sync::Arc};

use anyhow::{Context, anyhow, bail};
use object_store::{
    ObjectStore, aws::AmazonS3Builder, local::LocalFileSystem, prefix::PrefixStore,
};
use url::Url;

const DEFAULT_DIRECTORY: &str = "data/files";

/// Opens the store that `url` names. S3 credentials come from the `AWS_*` environment variables.
pub fn open_file_store(url: Option<&Url>) -> anyhow::Result<Arc<dyn ObjectStore>> {
    let Some(url) = url else {
        return open_directory(Path::new(DEFAULT_DIRECTORY));
    };
    match url.scheme() {
        "file" => {
            let directory = url
                .to_file_path()
                .map_err(|()| anyhow!("FILE_STORE_URL must name an absolute path, got {url}"))?;
            open_directory(&directory)
        }
        "s3" => {
            let bucket = AmazonS3Builder::from_env().with_url(url.as_str()).build()?;
            let prefix = object_store::path::Path::from_url_path(url.path())?;
            Ok(Arc::new(PrefixStore::new(bucket, prefix)))
        }
        scheme => bail!("FILE_STORE_URL must use the file or s3 scheme, got {scheme}"),
    }
}

fn open_directory(directory: &Path) -> anyhow::Result<Arc<dyn ObjectStore>> {
    std::fs::create_dir_all(directory)
        .with_context(|| format!("cannot create the file store at {}", directory.display()))?;
    Ok(Arc::new(
        LocalFileSystem::new_with_prefix(directory)?.with_fsync(true),
    ))
}
